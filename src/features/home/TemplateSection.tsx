import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'

import { ListGroup, ListItem, ProBadge } from '@/components/ui'
import type { Sector } from '@/domain/brands/brand'
import { getSectorTemplates } from '@/domain/templates'
import { getTemplateCoverName } from '@/features/templates'
import { useAccess } from '@/hooks/useAccess'

import { HomeSection } from './HomeSection'

const ROW_COUNT = 3

export function TemplateSection({ sector }: { sector: Sector }): ReactElement {
  const navigation = useNavigation()
  const { isAllowed, runWithAccess } = useAccess()
  const rows = getSectorTemplates(sector)
    .slice(0, ROW_COUNT)
    .map((template) => ({ ...template, coverName: getTemplateCoverName(template) }))

  return (
    <HomeSection title="Start from a template" onSeeAll={() => navigation.navigate('Templates')}>
      <ListGroup>
        {rows.map(({ id, name, exampleHook, icon, coverName, proOnly }) => (
          <ListItem
            key={id}
            title={name}
            subtitle={exampleHook}
            icon={icon}
            iconColor={coverName}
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
