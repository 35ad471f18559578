import { useQuery } from '@tanstack/react-query';
import { Screen } from '../components/Screen';
import { LoadFailure } from '../components/StateMessage';

// A query, so that a download that failed in a browser is tried again on reconnect.
const LATER_PARTS = {
  queryKey: ['laterParts'],
  queryFn: () => import('./laterParts'),
  staleTime: Infinity,
  gcTime: Infinity,
  structuralSharing: false,
};

function ScreenOnItsWay({ failed, onRetry }) {
  return <Screen>{failed && <LoadFailure onRetry={onRetry} />}</Screen>;
}

/**
 * The component of that name from laterParts.js, which loads just after the first draw.
 * React.lazy would blank each screen once, even with its code long loaded.
 */
export const later = (name, Meanwhile = ScreenOnItsWay) =>
  function Later(props) {
    const { data: parts, isError, refetch } = useQuery(LATER_PARTS);
    const Part = parts?.[name];
    if (Part) return <Part {...props} />;
    return Meanwhile && <Meanwhile failed={isError} onRetry={() => refetch()} />;
  };
