import { useState, type ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { CheckMark, ListGroup, ListItem, SearchField, Sheet } from '@/components/ui'
import { BRAND_LIMITS } from '@/domain/brands/brand'
import { searchLanguages } from '@/domain/brands/languages'
import { countCharacters } from '@/domain/text'
import { spacing } from '@/theme'

interface LanguageFieldProps {
  /** The language's English name. */
  value: string
  onChange: (value: string) => void
}

/** The "Write cards in" row and its searchable sheet of languages. */
export function LanguageField({ value, onChange }: LanguageFieldProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false)

  function selectLanguage(name: string): void {
    setIsSheetVisible(false)
    onChange(name)
  }

  return (
    <>
      <ListGroup>
        <ListItem
          icon="globe"
          iconColor="teal"
          title="Write cards in"
          value={value}
          chevron
          onPress={() => setIsSheetVisible(true)}
        />
      </ListGroup>
      {isSheetVisible && (
        <Sheet title="Write cards in" onClose={() => setIsSheetVisible(false)}>
          <LanguageList value={value} onChange={selectLanguage} />
        </Sheet>
      )}
    </>
  )
}

function LanguageList({ value, onChange }: LanguageFieldProps): ReactElement {
  const [query, setQuery] = useState('')
  // The sheet keeps its full height, so the search field stays still while the list shrinks.
  const { height: minHeight } = useWindowDimensions()
  const languages = searchLanguages(query, value)
  const typedName = query.trim()
  const isTooLong = countCharacters(typedName) > BRAND_LIMITS.outputLanguage

  return (
    <View style={[styles.list, { minHeight }]}>
      <SearchField label="Search languages" value={query} onChangeText={setQuery} />
      {languages.length > 0 ? (
        <ListGroup role="radiogroup">
          {languages.map(({ name, nativeName }) => (
            <ListItem
              key={name}
              role="radio"
              aria-label={name}
              aria-checked={name === value}
              title={name}
              value={nativeName === name ? undefined : nativeName}
              trailing={<CheckMark checked={name === value} />}
              onPress={() => onChange(name)}
            />
          ))}
        </ListGroup>
      ) : (
        <ListGroup>
          <ListItem
            icon="plus"
            variant="accent"
            title={`Use “${typedName}”`}
            subtitle={
              isTooLong
                ? `Use ${BRAND_LIMITS.outputLanguage} characters or fewer.`
                : 'It isn’t on the list, but the AI can try it.'
            }
            disabled={isTooLong}
            onPress={() => onChange(typedName)}
          />
        </ListGroup>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
})
