import type { ReactElement } from 'react';

import { formatYear } from '../../domain/years';
import { Screen } from '../../shared/layout/Screen';
import type { StackScreenProps } from '../../shared/navigation/routes';

export function YearSummaryScreen({ route }: StackScreenProps<'YearSummary'>): ReactElement {
  return <Screen title={formatYear(route.params.year)} />;
}
