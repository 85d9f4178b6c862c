import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'

import { ListGroup, ListItem, ProBadge } from '@/components/ui'
import type { Sector } from '@/domain/brands/brand'
import { getSectorTemplates } from '@/domain/templates'
import { useAccess } from '@/hooks/useAccess'
import type { CoverName } from '@/theme'

import { HomeSection } from './HomeSection'

const ROW_COLORS: CoverName[] = ['rose', 'teal', 'violet']

export function TemplateSection({ sector }: { sector: Sector }): ReactElement {
  const navigation = useNavigation()
  const { isAllowed, runWithAccess } = useAccess()
  const templates = getSectorTemplates(sector).slice(0, ROW_COLORS.length)

  return (
    <HomeSection title="Start from a template" onSeeAll={() => navigation.navigate('Templates')}>
      <ListGroup>
        {templates.map(({ id, name, exampleHook, icon, proOnly }, index) => (
          <ListItem
            key={id}
            title={name}
            subtitle={exampleHook}
            icon={icon}
            iconColor={ROW_COLORS[index]}
            trailing={!isAllowed({ feature: 'template', proOnly }) && <ProBadge />}
            chevron
            onPress={() =>
              runWithAccess({ feature: 'template', proOnly }, () =>
                navigation.navigate('Tabs', { screen: 'Chat', params: { templateId: id } }),
              )
            }
          />
        ))}
      </ListGroup>
    </HomeSection>
  )
}
