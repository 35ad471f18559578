export { oneAtATime } from '../../domain/oneAtATime';
