import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller'
import { useAnimatedRef } from 'react-native-reanimated'

import { Screen, ScreenScrollView, StackHeader } from '@/components/layout'
import { CARD_LIMITS, type VideoCard } from '@/domain/cards/card'
import { ClipList } from '@/features/clips'
import { setCardFields } from '@/store/state/cardStore'
import { spacing } from '@/theme'

import { CardActions } from './CardActions'
import { CardProperties } from './CardProperties'
import { CoverEditor } from './CoverEditor'
import { HashtagSection } from './HashtagSection'
import { ScriptSection } from './ScriptSection'
import { ShootBar } from './ShootBar'
import { StepSection } from './StepSection'
import { TextSection } from './TextSection'

interface CardEditorProps {
  card: VideoCard
  isNew: boolean
}

/**
 * Each input writes straight to the card store, so there is no draft to lose. A section receives
 * only its own fields, so a keystroke does not render the other sections.
 */
export function CardEditor({ card, isNew }: CardEditorProps): ReactElement {
  const scrollViewRef = useAnimatedRef<KeyboardAwareScrollViewRef>()
  const { id, title, hook, steps, script, caption, hashtags } = card

  return (
    <Screen>
      <StackHeader actions={<CardActions card={card} />} />
      <ScreenScrollView
        ref={scrollViewRef}
        bottomInset="floatingBar"
        contentContainerStyle={styles.content}
      >
        <CoverEditor cardId={id} title={title} hook={hook} script={script} isNew={isNew} />
        <CardProperties card={card} />
        <StepSection cardId={id} steps={steps} scrollViewRef={scrollViewRef} />
        <ScriptSection cardId={id} script={script} />
        <TextSection
          title="Caption"
          placeholder="The text that goes under your video"
          value={caption}
          limit={CARD_LIMITS.caption}
          onChangeText={(text) => setCardFields(id, { caption: text })}
        />
        <HashtagSection cardId={id} hashtags={hashtags} />
        <ClipList cardId={id} />
      </ScreenScrollView>
      <ShootBar cardId={id} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs },
})
