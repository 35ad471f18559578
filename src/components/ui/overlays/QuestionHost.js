import { useQuestion } from '../../../state/app/question';
import { Button } from '../controls/Button';
import { Dialog } from './Dialog';

export function QuestionHost() {
  const question = useQuestion((state) => state.question);
  if (!question) return null;
  const { choices, answer, ...wording } = question;
  return (
    <Dialog {...wording} onClose={() => answer()}>
      {choices.map(({ label, kind, value }) => (
        <Button key={label} label={label} kind={kind} onPress={() => answer(value)} />
      ))}
    </Dialog>
  );
}
