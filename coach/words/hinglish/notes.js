export default {
  knee: "Brace ka matlab hai ki front leg lambi pade aur firm rahe, taaki hips rukein aur upper body uske upar se nikle. Ise pehle khade hokar aur chal kar seekho, phir daud kar.",
  backFoot:
    "Back foot body ke neeche pade aur jaldi uthe. Pichhle ghutne par baithne ya peeche jhukne se run-up ka zor ruk jaata hai.",
  trunk: "Front foot padne tak seedhe raho, phir chest ko front leg ke upar se batter ki taraf le jao.",
  fallingAway:
    "Thoda side mein jhukna normal hai. Zyada jhukne se zor line se hat jaata hai: seedhe daudo, nazar seedhi rakho aur sir front leg ke paas rakho.",
  arm: "Pehle front foot padne do, phir lambe aur dheele haath ko tezi se ghumao aur ball oonchai se chhodo.",
  footStrike:
    "Zyadatar fast bowlers heel ya poore pair par land karte hain, aur panja batter ki taraf rehta hai. Panje par land karne se leg ko firm rakhna mushkil hota hai.",
  tempo: "Back foot, front foot aur release ek hi flow mein hone chahiye, crease par ruke bina.",
  contact:
    "Ground contact matlab pair padne se panja uthne tak ka time. Yeh chhota aur springy ho to aap crease se aage badhte rehte ho.",
  bound:
    "Jump ka kaam bas aapko ball daalne ki position mein laana hai. Aage ki taraf, lamba aur neecha koodo, upar nahi.",
  crossover:
    "Crossover woh step hai jismein back leg front leg ko paar karke zameen par padti hai. Ise stumps ki seedh mein rakho.",
  stride:
    "Delivery stride back foot se front foot tak ka kadam hai. Bahut chhota ho to brace karna mushkil hai, aur bahut lamba ho to uske upar se nikalna.",
  rhythm:
    "Aaram se shuru karo aur tezi badhate jao, taaki aakhri steps sabse tez hon aur balance bana rahe. Jump se pehle dheeme mat ho aur atko mat.",
  runUpLength:
    "Run-up set karne ke liye crease se ulti taraf daudo aur jahan sahi lage wahan ball daalo. Pair ek hi jagah padne lage to tape se naap lo. Zyadatar ko 10 se 20 steps kaafi hain; lamba run-up tabhi kaam ka hai jab aakhir tak tezi badhti rahe.",
  pace: "Pace zyadatar chaar cheezon se aati hai: tez run-up, firm front leg, aage jaati chest aur late aata haath. Ek baar mein ek par kaam karo, taakat badhao aur bowling ke dinon ke beech aaram karo. Sirf zor lagane se kam hi fayda hota hai.",
  accuracy:
    "Line-length ke liye har baar ek jaisa run-up lo, sir still rakho aur ek hi spot dekho. Good length par towel rakho aur har over mein gino ki kitni lagin. Ek baar mein ek hi cheez badlo.",
  noBall:
    "No-ball ki jad aksar run-up mein hoti hai. Use tape se naapo, har baar usi pair se shuru karo, beech mein ek check mark rakho, aur nets mein bhi line ka dhyan rakho. Sirf mark peeche karne se baat kam hi banti hai.",
  swing:
    "Swing ke liye seam seedhi aur wrist ball ke peeche firm chahiye. Outswing ke liye seam slips ki taraf aur inswing ke liye fine leg ki taraf rakho, aur ball aage daalo. Reverse swing ke liye purani, sookhi aur ek side se rough ball chahiye.",
  yorker:
    "Yorker ke liye action wahi rakho aur stumps ki jad ko dekho. Batting crease par joota rakho aur apne normal spell mein hi ek over us par daalo.",
  bouncer:
    "Bouncer ke liye oonche raho, ball ek pal der se chhodo aur pitch ke beech mein patko. Ismein zyada mehnat lagti hai, isliye spell mein do-chaar hi daalo, aur sirf helmet pehne batter ko.",
  slowerBall:
    "Slower tabhi chalti hai jab run-up aur haath waise hi dikhein. Cutter se shuru karo: ungliyan ball ki ek side se neeche phero. Ek pakki ho jaye, tabhi doosri seekho.",
  grip: "Ball ungliyon mein pakdo, hatheli mein nahi: do ungliyan upar seam ke paas, angootha neeche. Wrist ball ke peeche rakho aur seam par se neeche flick karo. App wrist ya grip nahi naapta.",
  frontArm:
    "Non-bowling arm target ki taraf upar le jao, phir pasliyon ke paas neeche kheencho. Woh bahar ki taraf khule to sir bhi saath chala jaata hai. App front arm ko nahi naapta.",
  followThrough:
    "Bowling arm ko doosri taraf ke hip ke paar jaane do, aur pitch se hatte hue chaar-paanch kadam daudo. Jaldi rukne ka matlab hai ki aap release se pehle hi dheeme ho rahe the.",
  actionType:
    "Side-on, front-on aur beech ka action, teenon se tez ball ho sakti hai. Jo natural aata hai wahi rakho. Kisi star ka poora action copy mat karo, aur badalne se pehle coach ko dikhao.",
  sleep: "Roz ek hi time par aath se das ghante so. Recovery ke liye neend se behtar kuch nahi.",
  recovery:
    "Bowling ke dinon ke beech ek din chhodo, baad mein walk aur stretch karo, achha khao aur neend poori lo. Zyada thakan ho to aaram karo ya sirf mobility karo; usse bhi streak bani rehti hai.",
  missed:
    "Chhoota session jaane do aur aaj wala karo. Bowling kabhi double mat karo. Ek hafte se zyada ka break ho to pehle hafte jitne se phir shuru karo.",
  warmUp:
    "Kareeb das minute warm-up karo: jogging, leg swings, lunges, arm circles aur do tez daud. Phir walk-through bowling se shuru karke badhao. Woh balls bhi gino.",
  gym: "Hafte mein do din gym kaafi hai: squats, split squats, bridges, push-ups, rows aur planks. Pehle bina weight ke seekho, weight coach ke saamne hi badhao, aur bowling se theek pehle heavy legs mat karo.",
  home: "Zyada samaan nahi chahiye. Strength ke liye body weight, medicine ball ki jagah football aur cones ki jagah bottles lo. Shadow bowling, hops aur planks kamre mein ya chhat par ho jaate hain.",
  stamina:
    "Lambe spell ke liye waise hi daudo jaise bowling mein: 30 metre ki chhe daud, har baar chal kar lautna, matlab ek over. Jis din bowling na ho, aise do-teen overs karo aur dheere-dheere badhao.",
  mobility:
    "Ankles, hips, hamstrings aur upper back ke liye roz das minute kaafi hain. Training se pehle moving stretches karo aur baad mein 30 second ke halke holds.",
  hydration:
    "Har session se pehle, beech mein aur baad mein paani piyo, har over par kuch ghoont. Garmi mein chutki bhar namak wala nimbu paani ya chhaachh lo, aur subah ya shaam ko training karo.",
  supplements:
    "Main supplements ya energy drinks ki salah nahi deta. Zaroorat normal khane se poori ho sakti hai: dal, paneer, dahi, doodh, soya ya ande. Kuch bhi lene se pehle doctor ya dietitian se poochho.",
  weight:
    "Main weight ghatane ya badhane ki salah nahi deta. Training ke liye time par bharpet khao, aur weight ki chinta ho to doctor ya dietitian se poochho.",
  build:
    "Fast bowlers har height ke hote hain aur alag-alag umar mein shuru karte hain. Technique, strength aur sabr aapke haath mein hain. Abhi badhne ki umar hai to spells chhote rakho aur gym kisi bade ki nigrani mein karo.",
  shoes:
    "Sahi size ke, cushion wale aur ankle ko support dene wale joote pehno: ghaas par spikes aur hard pitch par rubber sole. Nange pair ya phislan par bowling mat karo.",
  match:
    "Match se pehle wala din halka rakho, poori neend lo aur khel se do-teen ghante pehle khao. Run-up naapo aur poora warm-up karo. Match bowling session ki jagah gina jaata hai, aur usmein naya action try mat karo.",
  nerves:
    "Ghabrahat normal hai. Har ball par ek hi routine rakho: saans chhodo, ek target chuno, daudo. Kharab ball ke baad apni stock ball par lauto aur technique ko nets ke liye chhod do.",
  tennisBall:
    "Drills ke liye tennis ya tape ball theek hai, aur woh balls bhi hafte mein gini jaati hain. Leather ball bhaari hoti hai aur usmein seam hoti hai, isliye us par dheere-dheere aao.",
  filming:
    "Ek ball ka video slow motion mein, 120 ya 240 frames per second par banao. Crease ki seedh mein side se khade ho aur phone hip ki height par still aur seedha rakho. Achhi roshni mein poori body dikhe. Side ka jhukav naapne ke liye front-on clip bhi jodo.",
  trust:
    "Yeh numbers ek camera se aate hain, isliye har ek mein thoda upar-neeche ho sakta hai, jo uske saath likha hai. Usse chhote badlav ko badlav mat maano. Koi moment galat frame par ho to Video tab mein use khiskao; results bhi badal jayenge.",
  moments:
    "BFC matlab back-foot contact, jab jump ke baad pichhla pair padta hai. FFC matlab front-foot contact, jab agla pair padta hai. Release matlab ball ka haath se chhootna. Angles inhi teen moments par naape jaate hain.",
  retest:
    "Badlav dikhne mein aam taur par chaar se chhe hafte ki practice lagti hai. Chaar hafte ke plan ke baad usi jagah se phir video banao aur Compare kholo: usmein dikhega ki kaun se measurements saaf badle.",
  pdf: "Full analysis kholo aur PDF daba kar report apne coach ko bhejo.",
  account:
    "Pehla pose analysis aur das chat messages free hain. Uske baad har analysis mein ek credit lagta hai. Pro mein mahine ke das full analyses, aapke hisaab se badalta plan aur unlimited chat milti hai; Store dekho. Language Settings mein badlo.",
  hello:
    "Namaste! Main is app ka automatic coach hoon. Apne measurements, kis par kaam karna hai, plan, training ya khane ke baare mein poochho.",
  thanks: "Koi baat nahi. Badhiya bowling karo!",
};
