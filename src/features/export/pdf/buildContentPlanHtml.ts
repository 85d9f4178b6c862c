import {
  getContentPlanRows,
  listBrandNames,
  type ContentPlan,
  type ContentPlanRow,
} from '@/domain/export/contentPlan'
import { formatCount } from '@/domain/text'
import { coverGradients } from '@/theme/covers'

import { renderCard } from './buildCardHtml'
import { escapeHtml, renderArticle, renderDocument } from './html'

const TITLE = 'Content plan'

export function buildContentPlanHtml(plan: ContentPlan): string {
  return renderDocument(TITLE, renderOverview(plan) + plan.documents.map(renderCard).join(''))
}

function renderOverview(plan: ContentPlan): string {
  const brandNames = listBrandNames(plan)
  const rowsHtml = getContentPlanRows(plan).map((row, index) =>
    renderRow(row, index + 1, brandNames.length > 1),
  )

  return renderArticle(coverGradients.rose, [
    `<header>
      <p class="brand" dir="auto">${escapeHtml(brandNames.join(' · '))}</p>
      <h1>${TITLE}</h1>
      <span class="detail">${formatCount(rowsHtml.length, 'video')}</span>
    </header>`,
    `<table>
      <thead><tr><th></th><th>Title</th><th>Status</th><th>Shoot</th><th>Post</th></tr></thead>
      <tbody>${rowsHtml.join('')}</tbody>
    </table>`,
  ])
}

function renderRow(row: ContentPlanRow, rowNumber: number, hasBrandName: boolean): string {
  const brandHtml = hasBrandName ? `<p dir="auto">${escapeHtml(row.brandName)}</p>` : ''
  return `<tr>
    <td>${rowNumber}</td>
    <td class="title"><p dir="auto"><b>${escapeHtml(row.title)}</b></p>${brandHtml}</td>
    <td><span class="status ${row.status.toLowerCase()}">${row.status}</span></td>
    <td>${row.shootDate || '–'}</td>
    <td>${row.postDate || '–'}</td>
  </tr>`
}
