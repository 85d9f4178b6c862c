import { applyLoginCodeEdit, emailFormSchema, extractLoginCode } from './account'

describe('emailFormSchema', () => {
  it.each([' Luna@Example.com ', 'luna@example.com\n', 'ｌｕｎａ＠ｅｘａｍｐｌｅ．ｃｏｍ'])(
    'normalises %j',
    (email) => {
      expect(emailFormSchema.parse({ email })).toEqual({ email: 'luna@example.com' })
    },
  )

  it.each([
    ['  ', 'Enter your email address.'],
    ['luna@example', 'Enter an address like name@example.com.'],
  ])('rejects %j', (email, expectedMessage) => {
    expect(emailFormSchema.safeParse({ email }).error?.issues[0]?.message).toBe(expectedMessage)
  })
})

describe('extractLoginCode', () => {
  it.each([
    '407912',
    ' 407 912\n',
    '407-912',
    'Your 6-digit code is 407912. It expires in 10 minutes.',
    '４０７９１２',
    '٤٠٧٩١٢',
    '۴۰۷۹۱۲',
    '4079125',
  ])('reads the code in %j', (text) => {
    expect(extractLoginCode(text)).toBe('407912')
  })

  it('keeps the digits of an incomplete code', () => {
    expect(extractLoginCode('40a7')).toBe('407')
  })
})

describe('applyLoginCodeEdit', () => {
  it('appends a typed digit', () => {
    expect(applyLoginCodeEdit('40', '407')).toBe('407')
  })

  it('replaces previousCode with a pasted code', () => {
    expect(applyLoginCodeEdit('12', '12407912')).toBe('407912')
  })
})
