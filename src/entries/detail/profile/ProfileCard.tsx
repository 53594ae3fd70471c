import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { ENTRY_TYPE_DEFINITIONS, getCategoryLabel } from '../../../domain/entryTypes';
import type { Entry } from '../../../domain/schemas/entrySchemas';
import { joinDetails } from '../../../domain/text';
import { AccentCard } from '../../../shared/components/AccentCard';
import { Touchable } from '../../../shared/components/Touchable';
import { EntryThumbnail } from '../../../shared/entries/EntryThumbnail';
import { useIsImageMissing } from '../../../shared/images/useIsImageMissing';
import { useIsLargeText } from '../../../shared/layout/useIsLargeText';
import { useWidthClass } from '../../../shared/layout/useWidthClass';
import { useAppNavigation } from '../../../shared/state/appContext';
import { useTheme } from '../../../shared/theme/useTheme';
import { MissingImageBanner } from './MissingImageBanner';

const LONG_NAME_LENGTH = 32;

/** A summary longer than `maxSideSummaryLength` goes below the image, at the full width. */
const LAYOUTS = {
  narrow: { imageSize: 80, nameClasses: 'type-title', maxSideSummaryLength: 40 },
  regular: {
    imageSize: 106,
    nameClasses: 'type-display text-[25px] leading-[30px]',
    maxSideSummaryLength: 80,
  },
  wide: { imageSize: 148, nameClasses: 'type-display', maxSideSummaryLength: 260 },
};

function getKindText(entry: Entry): string {
  const typeLabel = ENTRY_TYPE_DEFINITIONS[entry.type].label;
  const categoryLabel = getCategoryLabel(entry);
  return categoryLabel === typeLabel ? typeLabel : joinDetails([typeLabel, categoryLabel]);
}

/** The image, kind, name and summary of `entry`. */
export function ProfileCard({ entry }: { entry: Entry }): ReactElement {
  const { tw } = useTheme();
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  const layout = LAYOUTS[useWidthClass()];
  const isImageMissing = useIsImageMissing(entry.imagePath);

  const { type, name } = entry;
  const imagePath = isImageMissing ? null : entry.imagePath;
  const summary = entry.summary.trim();
  const nameClasses = name.length > LONG_NAME_LENGTH ? 'type-heading' : layout.nameClasses;
  const isSummaryBelow = summary.length > layout.maxSideSummaryLength;

  const thumbnail = <EntryThumbnail entry={{ type, name, imagePath }} size={layout.imageSize} />;
  const summaryText = summary !== '' && (
    <Text selectable style={tw.style(`type-body text-[15px] leading-[21px] text-${type}-text`)}>
      {summary}
    </Text>
  );
  return (
    <>
      <AccentCard accent={type}>
        <View style={tw`gap-3 p-3.5`}>
          <View style={tw.style('gap-3.5', isLargeText ? 'items-start' : 'flex-row items-center')}>
            {imagePath === null ? (
              thumbnail
            ) : (
              <Touchable
                aria-label="View image"
                onPress={() => navigation.push('ImageView', { imagePath, title: name })}
              >
                {thumbnail}
              </Touchable>
            )}
            <View style={tw.style('gap-0.5', isLargeText ? 'w-full' : 'flex-1')}>
              <Text
                style={tw.style(
                  `type-caption font-extrabold text-[12px] uppercase tracking-[0.9px] text-${type}-text`,
                )}
              >
                {getKindText(entry)}
              </Text>
              <Text
                selectable
                role="heading"
                style={tw.style(`${nameClasses} text-left text-${type}-title`)}
              >
                {name}
              </Text>
              {!isSummaryBelow && summaryText}
            </View>
          </View>
          {isSummaryBelow && summaryText}
        </View>
      </AccentCard>
      {isImageMissing && <MissingImageBanner entry={entry} />}
    </>
  );
}
