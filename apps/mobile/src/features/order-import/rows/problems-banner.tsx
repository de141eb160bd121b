import type { ReactNode } from 'react';

import { Banner } from '../../../ui/banner';
import { useProblemText } from './problem-text';
import type { RowProblem } from './row-problems';

export function ProblemsBanner({ problems }: { problems: RowProblem[] }): ReactNode {
  const describeProblem = useProblemText();
  if (problems.length === 0) return null;
  return <Banner tone="warning" title={problems.map(describeProblem).join('\n')} />;
}
