export default {
  pain: "Kahin bhi dard ho to bowling aur training rok do, aur dobara shuru karne se pehle doctor ya physio ko dikhao. Dard mein bowling mat karo. Dard tez ho, chakkar aaye ya saans lene mein dikkat ho to turant madad lo.",
  noAnswer:
    "Iska jawab mere paas nahi hai. Main aapke measurements, kamiyon, drills, plan, training log, khane aur video banane mein madad kar sakta hoon.",
  noAnalysis:
    "Abhi aapka koi analysis poora nahi hua hai. Side se ek ball ka video banao, phir main aapke action par baat kar sakunga.",
  needsFull:
    "Pose analysis mein sirf measurements hote hain, aur main unmein se koi bhi samjha sakta hoon. Score, kamiyan, drills aur plan full analysis mein milte hain, jiske liye naya video nahi chahiye.",
  measured: "{{name}}: {{value}} ({{margin}} upar-neeche). {{meaning}}",
  notMeasured: "{{name}}: naapa nahi ja saka. {{reason}}",
  allMeasured: "Is analysis mein har measurement mil gaya hai.",
  unmeasured: "Yeh naape nahi ja sake: {{names}}. {{reason}}",
  score: "Aapka action score 100 mein se {{score}} hai: in categories ka average, guna das.",
  lowest: "Aapka sabse kam score:",
  tryDrill: "Yeh try karo.",
  today: "Aaj aapke plan ka hafta {{week}}, din {{day}} hai.",
  tomorrow: "Kal aapke plan ka hafta {{week}}, din {{day}} hai.",
  planOver: "Aapka chaar hafte ka plan poora ho gaya hai. Naya video banao, dekho ki kya badla aur agla plan lo.",
  log: "Is hafte ab tak: sessions {{sessions}}, minutes {{minutes}}, balls {{balls}}. Aapki streak: {{streak}} din.",
  logIsPrivate: "Bowler ka training log sirf usi ke liye hai, isliye main use yahan nahi padh sakta.",
  easeOff:
    "Aapke log mein haal mein kaafi bowling hai. Ek din bowling se chhutti lo; mobility session se streak bani rahegi.",
};
