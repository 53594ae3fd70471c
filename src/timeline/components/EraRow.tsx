import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';

import { formatCount, joinDetails } from '../../domain/text';
import type { EraPeriod } from '../../domain/timeline/eras';
import { formatPeriod } from '../../domain/years';
import { CardList } from '../../shared/components/CardList';
import { IconBadge } from '../../shared/components/IconBadge';
import { ListRow } from '../../shared/components/ListRow';
import { useWorld } from '../../shared/state/useWorld';

export function EraRow({
  era,
  period,
  onPress,
}: EraPeriod & { onPress: () => void }): ReactElement {
  const { yearLabel } = useWorld();
  const durationText =
    period.endYear === null ? '' : formatCount(period.endYear - era.startYear + 1, 'year');
  return (
    <CardList>
      <ListRow
        title={era.name}
        subtitle={joinDetails([formatPeriod(period, yearLabel), durationText])}
        leading={<IconBadge icon={Hourglass} tone="primary" />}
        onPress={onPress}
      />
    </CardList>
  );
}
