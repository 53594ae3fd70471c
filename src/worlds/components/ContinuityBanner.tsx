import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { countFindingsToReview } from '../../domain/continuity/findingReview';
import { formatCount } from '../../domain/text';
import { Banner } from '../../shared/components/Banner';
import { useAppNavigation } from '../../shared/state/appContext';
import { useWorld } from '../../shared/state/useWorld';

export function ContinuityBanner(): ReactElement | null {
  const navigation = useAppNavigation();
  const findingCount = countFindingsToReview(useWorld());
  if (findingCount === 0) {
    return null;
  }
  const verb = findingCount === 1 ? 'doesn’t' : 'don’t';
  return (
    <Banner
      icon={TriangleAlert}
      tone="warning"
      message={`${formatCount(findingCount, 'thing')} in your history ${verb} add up`}
      onPress={() => navigation.push('Continuity')}
    />
  );
}
