import addFormats from 'ajv-formats'
import { Ajv2020 } from 'ajv/dist/2020.js'
import { expect } from 'vitest'
import document from '../../openapi.json'

const ajv = addFormats(new Ajv2020({ strict: false })).addSchema(document, 'openapi')

export function assertMatchesOpenApi(method, path, response) {
  const documentedResponse = document.paths[path][method].responses[response.status]
  expect(documentedResponse, `${method} ${path} documents status ${response.status}`).toBeDefined()

  for (const headerName of Object.keys(documentedResponse.headers ?? {})) {
    expect(response.headers).toHaveProperty(headerName.toLowerCase())
  }
  if (documentedResponse.content) {
    const { $ref } = documentedResponse.content['application/json'].schema
    expect(ajv.validate(`openapi${$ref}`, response.body), ajv.errorsText()).toBe(true)
  }
  if (response.body.error) {
    expect(documentedResponse.description).toContain(response.body.error.code)
  }
}
