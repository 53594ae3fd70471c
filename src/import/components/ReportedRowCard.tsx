import Ban from 'lucide-react-native/icons/ban';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { joinDetails } from '../../domain/text';
import { Card } from '../../shared/components/Card';
import { IconBadge } from '../../shared/components/IconBadge';
import { useTheme } from '../../shared/theme/useTheme';
import type { ReportedRow } from '../planning/rowReport';

const OUTCOMES = {
  skipped: { label: 'Skipped', icon: Ban, tone: 'danger' },
  adjusted: { label: 'Adjusted', icon: PencilLine, tone: 'warning' },
} as const;

export function ReportedRowCard({ row }: { row: ReportedRow }): ReactElement {
  const { tw } = useTheme();
  const { label, icon, tone } = OUTCOMES[row.outcome];
  return (
    <Card accessible style={tw`gap-2 p-3`}>
      <View style={tw`flex-row items-center gap-3`}>
        <IconBadge icon={icon} tone={tone} size={36} />
        <View style={tw`flex-1`}>
          <Text numberOfLines={2} style={tw`type-name`}>
            {row.title}
          </Text>
          <Text style={tw`type-caption`}>{joinDetails([`Row ${row.rowNumber}`, label])}</Text>
        </View>
      </View>
      <Text style={tw`type-secondary text-foreground`}>{row.reasons.join('\n')}</Text>
    </Card>
  );
}
