import type { ReactElement, ReactNode } from 'react'
import { useController } from 'react-hook-form'
import { StyleSheet } from 'react-native'

import { ScreenScrollView, StickyFooter } from '@/components/layout'
import {
  Button,
  ChipField,
  TextField,
  triggerHaptic,
  type ChipOption,
  type TextFieldProps,
} from '@/components/ui'
import { BRAND_LIMITS, SECTOR_LABELS, SECTORS, type BrandFields } from '@/domain/brands/brand'
import type { BrandFormValues } from '@/domain/brands/brandForm'
import { useOncePerFocus } from '@/hooks/useOncePerFocus'
import { spacing } from '@/theme'

import { LanguageField } from './LanguageField'
import { SECTOR_APPEARANCE } from './sectorAppearance'
import type { BrandFormMethods } from './useBrandForm'

const TONE_OPTIONS: ChipOption<BrandFormValues['toneChoice']>[] = [
  { value: 'friendly', label: 'Friendly' },
  { value: 'expert', label: 'Expert' },
  { value: 'playful', label: 'Playful' },
  { value: 'premium', label: 'Premium' },
  { value: 'custom', label: 'Custom…' },
]

const SECTOR_OPTIONS = SECTORS.map((sector) => ({
  value: sector,
  label: SECTOR_LABELS[sector],
  icon: SECTOR_APPEARANCE[sector].icon,
}))

interface BrandFormProps {
  form: BrandFormMethods
  /** Called once, so it must close the screen. */
  onSave: (fields: BrandFields) => void
  /** Adds the optional field that a new brand does not ask for. */
  hasBusinessDetails?: boolean
  /** Content below the last field. */
  children?: ReactNode
}

/** The fields of a brand, and the Save button that validates them. */
export function BrandForm({
  form,
  onSave,
  hasBusinessDetails = false,
  children,
}: BrandFormProps): ReactElement {
  const { control, handleSubmit, setFocus } = form
  const { field: tone, fieldState: toneState } = useController({ control, name: 'toneChoice' })
  const sector = useController({ control, name: 'sector' }).field
  const language = useController({ control, name: 'outputLanguage' }).field
  const runOnce = useOncePerFocus()

  function saveBrand(fields: BrandFields): void {
    triggerHaptic('success')
    runOnce(() => onSave(fields))
  }

  const submitForm = handleSubmit(saveBrand, () => triggerHaptic('error'))

  return (
    <>
      <ScreenScrollView bottomInset="none" contentContainerStyle={styles.fields}>
        <BrandTextField
          control={control}
          name="name"
          label="Name"
          placeholder="Your business or channel"
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('description')}
        />
        <BrandTextField
          control={control}
          name="description"
          label="What you do"
          placeholder="What you offer, and what makes it different"
          limit={BRAND_LIMITS.description}
          multiline
          style={styles.description}
        />
        <BrandTextField
          control={control}
          name="audience"
          label="Who it’s for"
          placeholder="For example, busy parents"
          limit={BRAND_LIMITS.audience}
          multiline
        />
        <ChipField
          label="Tone of voice"
          options={TONE_OPTIONS}
          value={tone.value}
          onChange={tone.onChange}
          style={styles.chipField}
        />
        {tone.value === 'custom' && (
          <BrandTextField
            control={control}
            name="customTone"
            label="Your tone"
            placeholder="For example, dry and direct"
            limit={BRAND_LIMITS.tone}
            autoFocus={toneState.isDirty}
            enterKeyHint="done"
          />
        )}
        <ChipField
          label="Sector"
          options={SECTOR_OPTIONS}
          value={sector.value}
          onChange={sector.onChange}
          style={styles.chipField}
        />
        <LanguageField value={language.value} onChange={language.onChange} />
        {hasBusinessDetails && (
          <BrandTextField
            control={control}
            name="businessDetails"
            label="Prices, hours and links"
            placeholder="Optional. AI may quote these in your cards."
            limit={BRAND_LIMITS.businessDetails}
            multiline
            style={styles.description}
          />
        )}
        {children}
      </ScreenScrollView>
      <StickyFooter>
        <Button label="Save brand" onPress={() => void submitForm()} />
      </StickyFooter>
    </>
  )
}

interface BrandTextFieldProps extends Omit<TextFieldProps, 'value'> {
  control: BrandFormMethods['control']
  name: 'name' | 'description' | 'audience' | 'customTone' | 'businessDetails'
}

function BrandTextField({ control, name, ...props }: BrandTextFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name })
  const { ref, value, onChange, onBlur } = field

  return (
    <TextField
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  fields: { gap: 14, paddingTop: 2 },
  description: { minHeight: 72 },
  chipField: { marginBottom: -spacing.xs },
})
