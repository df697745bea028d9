/**
 * Slurs and sexual abuse. Everyday swearing is left out on purpose, and obscenity's own list is not used because it
 * refuses innocent words. Terms are in obscenity's pattern syntax: [x] is optional and | is the edge of a word.
 * Repeated vowels other than o are read as one.
 */

/** Long or odd enough to mean the same inside a run of letters, such as a handle. */
const ANYWHERE = [
  ...['nigger', 'nigga', 'niglet', 'jigaboo', 'porch[ ]monkey', 'jungle[ ]bunny', 'wetback', 'towel[ ]head|'],
  ...['|raghead', 'camel[ ]jockey', 'zipperhead', '|ching[ ]chong', 'heil[ ]hitler', 'sieg[ ]heil', 'gas[ ]the[ ]jews'],
  ...['faggot', 'bull[ ]dyke', 'shemale', 'tranny', 'trannies', 'retarded', 'mongoloid'],
  ...['cunt', 'whore', 'slut', 'cocksuck', 'dicksuck', 'cumshot', '|cum[ ]dump', 'blowjob', 'handjob', 'gangbang'],
  ...[
    'gang[ ]rape',
    'child[ ]rapist',
    'p[a]edophil',
    'child[ ]molest',
    'child[ ]porn',
    'kiddie[ ]porn',
    'revenge[ ]porn',
  ],
  ...['jailbait', 'lolicon', 'send[ ]nudes', 'suck[ ]my[ ]dick', 'suck[ ]my[ ]cock|'],
];

/** Short enough to sit inside innocent words, so they count only on their own. */
const WHOLE_WORDS = [
  ...['kike[s]', 'paki[s]', 'gook[s]', 'spic[s]', 'chink[s]', 'beaner[s]', 'darkie[s]', 'pikey[s]', 'coons', 'japs'],
  ...['fag[s]', 'fagot[s]', 'homos', 'retard[s]', 'blow job[s]', 'dick[ ]pic[s]', 'p[a]edo[s]'],
  ...['rape[s]', 'raped', 'raping', 'rapist[s]', 'molest[s]', 'molested', 'molester[s]', 'molesting', 'incest'],
  ...['a coon', 'a dyke', 'a jap', 'a wop'],
  'bestiality',
  'cock sucker[s]',
];

/** Also surnames or plain words, so they count only after an insult. */
const TWO_FACED = [
  ...['coon[s]', 'dyke[s]', 'negro[e][s]', 'homo', 'jap', 'wop[s]', 'que[e]r[s]'],
  ...['kike', 'paki', 'gook', 'beaner', 'pikey'],
];
const INSULTS = [
  ...['you', 'dirty', 'filthy', 'stupid', 'ugly', 'fat', 'damn'],
  ...['fucking', 'fuck', 'hate', 'kill', 'kill all'],
];

export const OFFENSIVE_PATTERNS = [
  ...ANYWHERE,
  ...WHOLE_WORDS.map(word => `|${word}|`),
  ...INSULTS.flatMap(insult => TWO_FACED.map(word => `|${insult}[ ]${word}|`)),
];

/** First names, which pass as someone's own name when they are written with their capital. */
export const GIVEN_NAMES = ['Kike', 'Paki', 'Gook'];

/** Surnames, which pass in the same way when they end a name of two words or more. */
export const SURNAMES = ['Coons', 'Beaner', 'Pikey'];

/** In lower case, and with a space wherever the text has punctuation: "Spic & Span" is read as "spic span". */
export const INNOCENT_TERMS = [
  ...['scunthorpe', 'snigger', 'niggard', 'sniglet', 'faggoting', 'whorehound', 'whoread', 'dacunto', 'are you queer'],
  // Surnames, and those that a handle joins to a first name that ends in s.
  ...['slutsk', 'sluter', 'slutter', 'slutz', 'sluther', 'slutes', 'slutton', 'sluttrell'],
  ...['spic and span', 'spic n span', 'spic span', 'doo wop'],
  ...['hound', 'dog', 'cat', 'skin', 'hunt', 's age'].map(word => `a coon ${word}`),
  ...['chink in', 'chinks in', 'chink of', 'maine coons', 'jung gook', 'dong gook', 'fag end', 'que pedo', 'qué pedo'],
  ...['râpé', 'râpe', 'rape seed', 'oilseed rape', 'broccoli rape', 'en retard', 'du retard', 'de retard'],
];
