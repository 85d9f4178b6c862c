import { spellOut } from './spellOut'

describe('spellOut', () => {
  it.each([
    ['$1,299.99', 'one thousand two hundred ninety nine dollars ninety nine'],
    ['£4.00', 'four pounds'],
    ['1.250 €', 'one thousand two hundred fifty euros'],
    ['2 000 000', 'two million'],
    ['12.5%', 'twelve point five percent'],
    ['５０％', 'fifty percent'],
    ['since 2019', 'since twenty nineteen'],
    ['555-0142', 'five five five zero one four two'],
    ['+44 20 7946 0018', 'plus four four two zero seven nine four six zero zero one eight'],
    ['https://salon.example/book', 'salon dot example slash book'],
    ['hi@my-salon.example', 'hi at my dash salon dot example'],
    ['A blow-dry, e.g. today.', 'A blow-dry, e.g. today.'],
  ])('reads %j as %j', (text, expectedWords) => {
    expect(spellOut(text).replace(/ +/g, ' ').trim()).toBe(expectedWords)
  })
})
