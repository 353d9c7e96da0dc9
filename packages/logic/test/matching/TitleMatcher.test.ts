import { describe, expect, it } from 'vitest';
import { TitleMatcher } from '../../src';

function matchOneTitle(title: string, lines: string[], author?: string) {
  return new TitleMatcher([{ id: '1', title, author }]).matchSpine(lines);
}

function findWinner(titles: string[], lines: string[]) {
  return new TitleMatcher(titles.map((title) => ({ id: title, title }))).matchSpine(lines)?.title;
}

describe('the match rule', () => {
  it.each([
    ['in any case', 'Dune', ['DUNE', 'FRANK HERBERT']],
    ['without its stopwords', 'The Lord of the Rings', ['LORD RINGS']],
    ['over several lines', 'The Great Gatsby', ['GATSBY', 'GREAT']],
    ['with a token at similarity 0.8', 'Brave New World', ['BRAVE NEW W0RLD']],
    ['with 80% of its tokens', 'One Flew Over Cuckoo Nest', ['FLEW OVER CUCKOO NEST']],
    ['made only of stopwords', 'To and From', ['TO AND FROM']],
    ['whose one significant token is short', 'On War', ['ON WAR']],
    ['without its series', 'Catching Fire (The Hunger Games, #2)', ['CATCHING FIRE']],
    ['by its main title', 'Sapiens: A Brief History of Humankind', ['SAPIENS']],
    ['in Chinese, inside a longer line', '模型检测', ['模型检测克拉克著']],
  ])('matches a title %s', (_, title, lines) => {
    expect(matchOneTitle(title, lines)).toMatchObject({ wantedBookId: '1', title });
  });

  it.each([
    ['a one-word title under four letters', 'It', ['IT']],
    ['a short title inside a word', 'It', ['Italian Cooking']],
    ['a misspelt one-word title', 'Middlemarch', ['MIDDLEMARCN']],
    ['a one-word title at the start of a word', 'Dune', ['DUNEDIN']],
    ['a one-word title at the end of a word', 'Emma', ['DILEMMA']],
    ['a token below similarity 0.8', 'Dark Matter', ['DARN MATTER']],
    ['75% of the tokens', 'Never Let Me Go', ['NEVER LET ME']],
    ['a confidence under 0.75', 'Alpha Bravo Delta Hotel India', ['ALPHX BRAVX DELTA HOTEL']],
    ['one spine token used three times', 'Dance Dance Dance', ['DANCE']],
    ['the series alone', 'Catching Fire (The Hunger Games, #2)', ['THE HUNGER GAMES']],
    ['tokens inside unrelated words', 'Night Watch', ['KNIGHTS OF THE WATCHTOWER']],
    ['a last word that only starts alike', 'Dark Tower', ['DARK TOWERING']],
    [
      'a first word that only starts alike',
      'A Brief History of Time',
      ['A BRIEFER HISTORY OF TIME'],
    ],
    ['a word that only seems to start with an article', 'A Wake', ['AWAKE']],
    ['a short phrase at the start of a word', 'Fire Star', ['FIRESTARTER']],
    ['a part of a number', 'Saga Volume 1', ['SAGAVOLUME12']],
    ['two ideographs on different lines', '三体', ['第三版', '人体解剖学']],
    ['an empty spine', 'Dune', []],
  ])('rejects %s', (_, title, lines) => {
    expect(matchOneTitle(title, lines)).toBeNull();
  });
});

describe('repairing spaces', () => {
  it.each([
    ['The Great Gatsby', 'THEGREATGATSBY'],
    ['The Great Gatsby', 'THEGREATGATSBVPENGUIN'],
    ['The Great Gatsby', 'THE GRE AT GAT SBY'],
    ['Emma', 'EmmaPenguin'],
    ['The Hobbit', 'THEHOBBIT'],
    ['Dune', 'D U N E'],
    ['Catch-22', 'CATCH22'],
    ['Rites of Spring', 'RITESSPRING'],
    ['The Myth of the Great War', 'THEMYTHPEGREATWAR'],
    ['History of the World', 'HISTORYOETHEWORLD'],
  ])('finds "%s" in "%s"', (title, line) => {
    expect(matchOneTitle(title, [line])).not.toBeNull();
  });

  it('does not split one word into a title and a surname', () => {
    expect(matchOneTitle('House', ['GREENHOUSE'], 'John Green')).toBeNull();
  });

  it('separates a one-word title from its author', () => {
    expect(matchOneTitle('Dune', ['DUNEFRANKHERBERT'], 'Frank Herbert')?.doubtful).toBe(false);
  });
});

describe('joining the pieces of a word', () => {
  it.each([
    ['Gatsby', 'GAT SBY'],
    ['Gatsby', 'THE GREAT GAT SBY'],
    ['Alien', 'A L I E N'],
    ['SPQR', 'S. P. Q. R.'],
    ['Frankenstein', 'SHELLEY FRANKEN-STEIN'],
    ['SuperFreakonomics', 'Levitt SuperFreakonomics'],
    ['The Hobbit', 'THE HOB BIT'],
    ['Anna Karenina', 'AN NA KARENINA'],
    ['1984', '19 84'],
    ['1984', '1 9 8 4'],
    ['20000 Leagues', '20,000 LEAGUES'],
    ['11/22/63', '11.22.63'],
    ["Standing 5'10", "STANDING 5'10"],
  ])('finds "%s" in "%s"', (title, line) => {
    expect(matchOneTitle(title, [line])).toMatchObject({ title, confidence: 1 });
  });

  it.each([
    ['Therapist', 'THE RAPIST'],
    ['The Therapist', 'THE RAPIST'],
    ['Alone', 'A LONE'],
    ['Nearby', 'NEAR BY'],
    ['Afterlife', 'LIFE AFTER LIFE'],
    ['Everyman', 'EVERY MAN DIES ALONE'],
    ['Creed', 'J.C. REED'],
  ])('does not find "%s" in the words "%s"', (title, line) => {
    expect(matchOneTitle(title, [line])).toBeNull();
  });

  it.each([
    ['1984', '$19.84'],
    ['1984', '19,84 €'],
    ['1984', '$19 84'],
    ['1984', '19-84'],
    ['1776', '177.6'],
    ['Fahrenheit 451', 'FAHRENHEIT $4.51'],
    ['20000 Leagues', '200.00 LEAGUES'],
  ])('does not find "%s" in the numbers "%s"', (title, line) => {
    expect(matchOneTitle(title, [line])).toBeNull();
  });

  it('does not take a price for a title beside its author', () => {
    expect(matchOneTitle('1984', ['ANIMAL FARM', 'ORWELL', '$19.84'], 'George Orwell')).toBeNull();
  });

  it('finds the whole word on a spine that also has its pieces', () => {
    expect(matchOneTitle('Therapist', ['THE RAPIST', 'THERAPIST'])?.title).toBe('Therapist');
  });

  it('is doubtful of a whole line whose pieces may be words', () => {
    expect(matchOneTitle('Middlemarch', ['MIDDLE MARCH'])?.doubtful).toBe(true);
  });

  it('joins pieces that may be words when the author is on the spine', () => {
    expect(matchOneTitle('Inferno', ['DAN BROWN IN FERNO'], 'Dan Brown')?.doubtful).toBe(false);
  });
});

describe('confidence', () => {
  it('is the mean similarity of the significant tokens', () => {
    expect(matchOneTitle('The Great Gatsby', ['GREAX GATSBY'])?.confidence).toBeCloseTo(0.9);
  });

  it("gains 0.1 from the author's surname", () => {
    const match = matchOneTitle('Brave World', ['BRAVX WORLX', 'HUXLEY'], 'Aldous Huxley');
    expect(match?.confidence).toBeCloseTo(0.9);
  });

  it('is at most 1', () => {
    expect(matchOneTitle('Dune', ['DUNE', 'HERBERT'], 'Frank Herbert')?.confidence).toBe(1);
  });
});

describe('doubt', () => {
  it.each([
    ['only a main title matched', 'Sapiens: A Brief History', ['SAPIENS'], undefined],
    ['a short title is inside a longer line', 'Night', ['Last Night in Twisted River'], undefined],
    ['words in parentheses are missing', 'Love (and Other Disasters)', ['LOVE'], undefined],
    ['a short title is beside another author', 'Speak', ['JOHN GREEN', 'speak'], 'Laurie Anderson'],
  ])('is shown when %s', (_, title, lines, author) => {
    expect(matchOneTitle(title, lines, author)?.doubtful).toBe(true);
  });

  it.each([
    ['the author backs a main title', 'Sapiens: A Brief History', ['SAPIENS', 'HARARI'], 'Harari'],
    ['the author backs a short title', 'Night', ['ELIE WIESEL NIGHT'], 'Elie Wiesel'],
    ['a short title is a whole line', 'Dune', ['DUNE', 'FRANK HERBERT'], undefined],
    ['a short title is the whole spine', 'Dune', ['DUNE'], 'Frank Herbert'],
    [
      'the title is long',
      'Last Night in Twisted River',
      ['IRVING LAST NIGHT IN TWISTED RIVER'],
      undefined,
    ],
  ])('is not shown when %s', (_, title, lines, author) => {
    expect(matchOneTitle(title, lines, author)?.doubtful).toBe(false);
  });
});

describe('two titles on one spine', () => {
  it('prefers the title that explains more of the spine', () => {
    expect(findWinner(['Dune', 'Dune Messiah'], ['DUNE MESSIAH'])).toBe('Dune Messiah');
  });

  it('prefers a longer title to a shorter one with its author', () => {
    const matcher = new TitleMatcher([
      { id: '1', title: 'Dune', author: 'Frank Herbert' },
      { id: '2', title: 'Dune Messiah' },
    ]);
    expect(matcher.matchSpine(['DUNE MESSIAH', 'FRANK HERBERT'])?.title).toBe('Dune Messiah');
  });

  it('prefers a whole title to an equal main title', () => {
    expect(findWinner(['Dune: House Atreides', 'Dune'], ['DUNE'])).toBe('Dune');
  });

  it('prefers the book whose author is on the spine', () => {
    const matcher = new TitleMatcher([
      { id: 'ridley', title: 'Mussolini', author: 'Jasper Ridley' },
      { id: 'bosworth', title: 'Mussolini', author: 'Richard Bosworth' },
    ]);
    expect(matcher.matchSpine(['BOSWORTH', 'MUSSOLINI'])?.wantedBookId).toBe('bosworth');
  });
});
