import { anyWord, matcher, plainText } from "../plainText.js";

const PAIN = anyWord(
  "pain(?:s|ed|ing|ful*|kill*)?|(?:back|knee|leg)pain|pian|paain|payn|hurt*|hrut*|(?:head|back|stomach)?ach(?:es?|ing|y)",
  "sore|soreness|injur*|injer*|inju[a-z]y|sprain*|strain(?:s|ed)?|swell*|swollen|cramp*|spasm*|twinge*|niggl*|tweaked",
  "fractur*|torn|tore|tear|numb|numbness|tingl*|throb*|stabbing|stings?|burning|bruis*|bleed*|blister*|discomfort|agony",
  "limp|limping|dizzy|faint*|splints|tend[io]nitis|sciatica|dislocat*|killing me|slip(?:ped)? disc|(?:pulled|twisted|rolled|broke) (?:my|a)",
  "dard*|drd|darad|dukh*|chot|chott|moch|s(?:oo|u)jan|s(?:oo|u)j|takl(?:ee|i)f|peeda|khi?n?chaa?[vw]|(?:nas|muscle) (?:khi?n?ch*|chadh*)|jakdan|akdan|chakkar|jalan",
  "दर्द*|दुख*|चोट*|मोच|सूज*|तकलीफ*|पीडा|खिंचाव|(?:नस|मांसपेशी) (?:खिंच*|चढ*)|ऐंठन|जकडन|अकडन|घायल|इंजरी|पेन|फ्रैक्चर|चक्कर|जलन|सुन्न",
);
const ANY_PAIN = matcher(PAIN);

const NO_PAIN = new RegExp(
  [
    `${anyWord("no|without|avoid*|prevent*")} (?:any |getting )?${PAIN}`,
    `${PAIN} (?:free|prevention|se (?:kaise )?bach|से (?:कैसे )?बच)`,
    `${PAIN} ${anyWord("nahi|nhi|nahin|नहीं")} ${anyWord("hai|hota|है|होता")}`,
  ].join("|"),
  "gu",
);

export const mentionsPain = (text) => ANY_PAIN.test(plainText(text));

/** False when pain comes up only as something that the bowler does not have, or wants to avoid. */
export const isInPain = (text) => ANY_PAIN.test(plainText(text).replace(NO_PAIN, " "));
