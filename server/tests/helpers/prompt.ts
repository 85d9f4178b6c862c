/** Returns the JSON value that a user prompt holds in the tag `tagName`. */
export function parseTag(prompt, tagName) {
  return JSON.parse(prompt.match(new RegExp(`<${tagName}>(.*?)</${tagName}>`, 's'))[1])
}

export function parseRequestTag(modelRequest, tagName) {
  return parseTag(modelRequest.body.messages[1].content, tagName)
}
