import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Banner, Button, ListGroup, Text } from '@/components/ui'
import { getCardTitle, type VideoCard } from '@/domain/cards/card'
import { splitHashtags } from '@/domain/cards/hashtagSyntax'
import {
  buildCaptionText,
  measureCaption,
  measureLength,
  type SocialPlatform,
} from '@/domain/export/caption'
import { findBlank } from '@/domain/script/blanks'
import { spacing } from '@/theme'

import { CopyButton } from './CopyButton'
import { LimitSummary } from './LimitSummary'

interface CaptionPreviewProps {
  card: VideoCard
  platform: SocialPlatform
  onEditCard: () => void
}

/** The text to paste into `platform`, measured against its limits. */
export function CaptionPreview({ card, platform, onEditCard }: CaptionPreviewProps): ReactElement {
  const title = getCardTitle(card)
  const captionText = buildCaptionText(card)
  const blank = findBlank(card.caption)

  return (
    <ListGroup>
      {platform.maxTitleLength !== undefined && (
        <View style={styles.section}>
          <Text variant="subheadStrong" numberOfLines={2}>
            {title}
          </Text>
          <LimitSummary
            usages={[measureLength(title, platform.maxTitleLength)]}
            platformName={platform.name}
          />
          <CopyButton label="Copy title" variant="secondary" text={title} />
        </View>
      )}
      {captionText === '' ? (
        <View style={styles.section}>
          <View style={styles.emptyTexts}>
            <Text variant="headline">No caption yet</Text>
            <Text variant="subhead" color="textSecondary">
              Add a caption or hashtags to this card, then copy them from here.
            </Text>
          </View>
          <Button
            label="Edit card"
            icon="edit-3"
            variant="secondary"
            size="small"
            onPress={onEditCard}
          />
        </View>
      ) : (
        <View style={styles.section}>
          <CaptionText text={captionText} />
          <LimitSummary
            usages={measureCaption(captionText, platform)}
            platformName={platform.name}
          />
          {blank !== null && (
            <Banner tone="warning" message={`Fill in ${blank} before you post.`} />
          )}
          <CopyButton label="Copy caption" text={captionText} />
        </View>
      )}
    </ListGroup>
  )
}

function CaptionText({ text }: { text: string }): ReactElement {
  return (
    <Text variant="subhead" numberOfLines={6}>
      {splitHashtags(text).map((segment, index) =>
        segment.isHashtag ? (
          <Text key={index} variant="subheadStrong" color="accent">
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </Text>
  )
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, padding: spacing.lg },
  emptyTexts: { gap: spacing.xs },
})
