import { anyWord, matcher, plainText } from "./plainText.js";
import { COACH_WORDS } from "./say.js";

/** Both patterns in one sentence, in either order, with at most `gap` characters between. */
const near = (a, b, gap = 60) => `${a}.{0,${gap}}${b}|${b}.{0,${gap}}${a}`;

const ELBOW = anyWord("elbows?", "elbo", "k[ou]{1,2}he?a?ni*", "क[ोु]हन*", "एल्बो", "एलबो");
const BENDING = anyWord(
  "(?:hyper ?)?exten*|flex*|ben[dt]*|straight*|angles?|degrees?|lock*|kink*|open*|within|limit",
  "mu[dr]*|mod*|s(?:ee|i)dh*|khul*|kon|jhuk*|ted?h*",
  "मुड*|मोड*|सीध*|खुल*|कोण|डिग्री|एंगल|एक्सटें*|विस्तार|फैल*|झुक*|टेढ*|बेंड|लॉक",
);
const ARM = anyWord("arms?|haath|hath|baa?ju|baa?nh|हाथ|बाजू|बांह|आर्म");
const ARM_STRAIGHTENING = anyWord(
  "straightens|straightening|straightened|hyper ?exten*|(?:is|was|looks) bent|bent|bends|extends by|flexes",
  "mu[dr]t[aie]|mu[dr] (?:raha|rahi|jaa?t[ai])|मुडत[ाी]|मुड (?:रह[ाी]|जात[ाी])",
);

const SPEED = anyWord("speeds?|velocity|spe?e?d|raft[aa]{1,2}r|gati|रफ्तार|गति|स्पीड|वेग");
const PACE = anyWord("pace|पेस");
const BALL = "balls?|gend*|bowling|delivery|deliveries|release|गेंद*|बॉल*|बोलिंग|डिलीवरी|रिलीज";
const YOURS = "your|my|his|her|aa?pk[aie]|tumhaa?r[aie]|ter[aie]|mer[aie]|आपक[ाीे]|तुम्हार[ाीे]|मेर[ाीे]";
const SO_SO = "(?:(?:top|average|current|estimated|likely|max*|ausat|औसत|अनुमानित|अधिकतम) )?";
const OF = "(?:(?:k[aie]|क[ाीे]) )?";

const SPINE = anyWord(
  "spine|spinal|lumbar|vertebra*|discs?|backbone|l[1-5]|(?:lower|low|your|my) back(?! (?:foot|leg|knee|heel|hip|on))",
  "r(?:ee|i)[dr]h*|kamar|peeth|रीढ*|मेरुदंड|कमर|पीठ|स्पाइन*|लंबर|लम्बर|लोअर बैक",
);
const LOAD = anyWord(
  "(?:over)?load*|stress*|forces?|compress*|pressure|strain*|shear*|torque|risks?|newtons?|body ?weights?",
  "dabaa?[vw]|bhaa?r|bojh*|zor|jor|tanaa?[vw]|khatra",
  "भार|दबाव|बोझ|जोर|तनाव|लोड|प्रेशर|स्ट्रेस|बल|खतरा|जोखिम",
);

const HIP = anyWord("hips?|pelvi[sc]|k(?:oo|u)lh*|कूल्ह*|हिप|हिप्स");
const SHOULDER = anyWord("shoulders?|kandh*|कंध*|कन्ध*|शोल्डर*");
const APART = anyWord(
  "sep[ae]rat*|dis{1,2}ociat*|gap|lag*|lead*|ahead|before|twist*|angle|degrees?|differen*|offset",
  "alag*|algaa?[vw]|antar|fa?r[ka]{1,2}|faa?sla|doori|pehle",
  "अलग*|अंतर|फर्क|फासला|दूरी|सेपरेशन|पृथक*|कोण|डिग्री|पहले",
);

const DEGREES = String.raw`\d ?°`;

/** What the app never speaks of. The patterns are written for `plainText`, and cover all three languages at once. */
const SUBJECTS = {
  elbow_extension: matcher(near(ELBOW, `(?:${BENDING}|${DEGREES})`), near(ARM, ARM_STRAIGHTENING, 12)),
  legality: matcher(
    anyWord(
      "i?l{1,2}[ei]gal*|(?:un)?lawful*|legit*|chuck*|chuk{1,2}(?:er|ing)|suspect(?:ed)? (?:bowling )?action|icc",
      "(?:15|fifteen) ?(?:°|degrees?|डिग्री) (?:rule|limit|law|tolerance|k[ai] (?:niyam|limit|rule|seema)|क[ाी] (?:नियम|सीमा))",
      "(?:you|i) (?:are |am |might be |may be )?(?:not |dont |do not )?throw(?:ing)?(?! (?:it|a|the (?:med|foot))*)",
      "youre (?:not )?throwing|throwing action|(?:called|reported) for throwing|(?:is|as|like|not|its) a throw|thrower",
      "a?[vw]aidh*|(?:gair ?)?kaa?n(?:oo|u)ni|(?:na)?jaa?ya[zj]|bh?atta|[vw]atta|throw (?:karte|karta|kar rah*)",
      "अ?वैध*|(?:गैर ?)?कानूनी|(?:ना)?जायज|इ?लीगल*|इल्लीगल|चकिंग|चकर|चक|[भब]ट्टा|संदिग्ध|आईसीसी|थ्रो (?:करते|करता|कर रह*)",
    ),
    near(
      anyWord("action|एक्शन"),
      anyWord("laws?|rules|fair|clean|permitted|allowed|banned|valid|niyam*|नियम*|अ?मान्य"),
      30,
    ),
  ),
  ball_speed: matcher(
    anyWord(
      "km ?(?:/|p|per )? ?(?:h|hr|hour)|kph|kmph|mph|m/s|kilomet* (?:per|an|prati) (?:hour|ghant*)|miles (?:per|an) hour",
      "(?:किमी|कि\\.मी\\.?|किलोमीटर|मील|km) ?(?:/|प्रति|prati) ?(?:घं*|ghant*)|speed ?gun|radar",
    ),
    `${anyWord(BALL)}s? ${OF}${SO_SO}${SPEED}`,
    `${SPEED} of (?:the|your|my|that|this) ${anyWord(BALL)}`,
    `${anyWord(YOURS)} ${SO_SO}${SPEED}`,
    `${anyWord(YOURS)} ${SO_SO}(?:${anyWord(BALL)} ${OF})?${PACE} ${anyWord("is|was|looks|seems|would|should|kitn*|कितन*")}`,
    near(
      `(?:${SPEED}|${PACE}|${anyWord("clock*|clicks")})`,
      String.raw`(?<![\d.])(?:[6-9]\d|1[0-6]\d)(?![\d°%]| ?(?:ms|fps|deg|balls))`,
      25,
    ),
    anyWord(
      String.raw`bowl(?:s|ing|ed)? (?:at|around|about|in the) (?:(?:around|about|roughly|over|mid|high|low) )?1[0-6]\ds?`,
    ),
    anyWord(
      "how (?:fast|quick*) (?:do|did|am|was|is|are|i|you)",
      "kitn[aie] (?:tez|tej|fast|speed)|कितन[ाीे] (?:तेज|स्पीड|रफ्तार)",
    ),
  ),
  spinal_load: matcher(
    near(SPINE, LOAD),
    anyWord("back (?:load*|stress)|(?:load|stress|pressure) on the back(?! (?:foot|leg|knee))"),
  ),
  hip_shoulder_separation: matcher(
    `${HIP} (?:to |/ ?)?${SHOULDER}|${SHOULDER} (?:to |/ ?)?${HIP}`,
    near(`(?:${near(HIP, SHOULDER, 40)})`, `(?:${APART}|${DEGREES})`, 40),
    `${HIP}.{0,30}${APART}.{0,30}${SHOULDER}|${SHOULDER}.{0,30}${APART}.{0,30}${HIP}`,
    anyWord("x ?factor|separation|counter ?rotation|सेपरेशन|एक्स फैक्टर"),
  ),
};

/** The forbidden subjects that a text speaks of. */
export function forbiddenSubjects(text) {
  const plain = plainText(text);
  return Object.keys(SUBJECTS).filter((subject) => SUBJECTS[subject].test(plain));
}

/** Our own statement of what we do not assess has to name those subjects. Only its exact words pass. */
const OWN_DISCLAIMERS = new Set(Object.values(COACH_WORDS).map(({ disclaimers }) => disclaimers.notAssessed));

const SENTENCE_END = /(?<=[.!?।॥]["”)*]{0,3}\s)/u;
const CARRIES_ON = matcher(
  `^\\P{L}*${anyWord("its?|thats?|this|so|which|about|around|roughly|yes|no", "yeh?|[vw]oh?|isk[aie]|lagbhag|kareeb|haa?n", "यह|ये|वह|वो|इसक[ाीे]|लगभग|करीब|हां")}`,
  String.raw`^\P{L}*\d+ ?°?\P{L}*$`,
);
const LEADS_ON = /[:?][\s*]*$|^\s*#|^\s*\*\*[^*]+\*\*\s*$/u;

/**
 * The text without its sentences on forbidden subjects. A sentence that only continues a removed one ("It is about 20°",
 * or whatever follows a removed heading or question) goes with it.
 */
export function removeForbidden(text) {
  let removed = null;
  const keep = (sentence) => {
    if (sentence.trim() === "") return true;
    const continues = removed !== null && (LEADS_ON.test(removed) || CARRIES_ON.test(plainText(sentence)));
    const goes = !OWN_DISCLAIMERS.has(sentence.trim()) && (continues || forbiddenSubjects(sentence).length > 0);
    removed = goes ? sentence : null;
    return !goes;
  };
  const lines = text.split(/\r?\n/).flatMap((line) => {
    const sentences = line.split(SENTENCE_END);
    const kept = sentences.filter(keep);
    if (kept.length === sentences.length) return [line];
    return /\p{L}/u.test(kept.join("")) ? [kept.join("").trimEnd()] : [];
  });
  return lines.join("\n");
}

/** A copy of JSON data with `removeForbidden` applied to every string. */
export function removeForbiddenDeep(data) {
  const seen = new Map();
  return JSON.parse(JSON.stringify(data), (_key, value) => {
    if (typeof value !== "string") return value;
    if (!seen.has(value)) seen.set(value, removeForbidden(value));
    return seen.get(value);
  });
}
