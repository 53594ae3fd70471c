import type { ReactElement } from 'react';

import { formatCount } from '../../../domain/text';
import { TextButton } from '../../../shared/components/TextButton';
import type { StackParams } from '../../../shared/navigation/routes';
import { useAppNavigation } from '../../../shared/state/appContext';

type ShowAllButtonProps = StackParams['ConnectionList'] & { count: number };

export function ShowAllButton({ entryId, section, count }: ShowAllButtonProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <TextButton
      label={`Show all ${formatCount(count, section)}`}
      onPress={() => navigation.push('ConnectionList', { entryId, section })}
    />
  );
}
