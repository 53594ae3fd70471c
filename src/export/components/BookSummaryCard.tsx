import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { formatCount } from '../../domain/text';
import { AccentCard } from '../../shared/components/AccentCard';
import { StoredImage } from '../../shared/images/StoredImage';
import { useIsLargeText } from '../../shared/layout/useIsLargeText';
import { useWorld } from '../../shared/state/useWorld';
import { getCoverGradient } from '../../shared/theme/coverGradients';
import { useTheme } from '../../shared/theme/useTheme';
import { countBookEntries } from '../book/bookLimits';
import type { BookSection } from '../book/bookPlan';
import { COVER_COLORS } from '../book/bookStyles';

/** A miniature of the cover, beside the size of the selected `sections`. */
export function BookSummaryCard({ sections }: { sections: readonly BookSection[] }): ReactElement {
  const { tw } = useTheme();
  const world = useWorld();
  const isLargeText = useIsLargeText();
  const sectionCountText = formatCount(sections.length, 'section');
  const entryCountText = formatCount(countBookEntries(sections), 'entry', 'entries');
  return (
    <AccentCard accent="character">
      <View style={tw.style('gap-4.5 p-4.5', !isLargeText && 'flex-row items-center')}>
        <View
          aria-hidden
          style={[
            tw`h-34 w-24 overflow-hidden rounded-md`,
            { backgroundColor: COVER_COLORS.background, transform: [{ rotate: '-3deg' }] },
          ]}
        >
          <View style={tw`h-20`}>
            <StoredImage
              imagePath={world.coverImagePath}
              fallback={<LinearGradient colors={getCoverGradient(world.id)} style={tw`flex-1`} />}
            />
          </View>
          <Text
            allowFontScaling={false}
            numberOfLines={3}
            style={tw`ml-3 mr-2 mt-2 font-extrabold text-[11px] leading-[13px] text-on-image`}
          >
            {world.name}
          </Text>
          <View style={tw`absolute inset-y-0 w-1.25 bg-on-image/20`} />
        </View>
        <View style={tw.style('gap-1', !isLargeText && 'flex-1')}>
          <Text role="heading" style={tw`type-title text-character-title`}>
            Your world as a book
          </Text>
          <Text style={tw`type-secondary text-character-text`}>
            An A4 PDF for your players or your editor.
          </Text>
          <Text aria-live="polite" style={tw`type-label pt-1 text-character-title`}>
            {sections.length === 0
              ? 'Choose at least one section'
              : `${sectionCountText}\n${entryCountText}`}
          </Text>
        </View>
      </View>
    </AccentCard>
  );
}
