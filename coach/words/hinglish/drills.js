export default {
  standing_bowls: {
    name: "Khade-khade firm leg par bowling",
    how: "Delivery stride mein khade ho. Front foot uthao, lambi aur firm leg par rakho aur aadhe zor se uske upar se ball daalo. Aakhir tak oonche raho.",
  },
  walk_through_bowls: {
    name: "Walk-through bowling",
    how: "Teen kadam chalo, lambi front leg par land karo aur uske upar se ball daalo. Feel karo ki hips rukte hain aur chest aage jaati hai.",
  },
  jog_through_bowls: {
    name: "Jog-through bowling",
    how: "Paanch kadam jog karo aur crease par bina ruke ball daalo. Front leg firm rakho; woh baithne lage to phir se chal kar karo.",
  },
  stride_marker_bowls: {
    name: "Stride marker tak bowling",
    how: "Back foot se ek aaramdayak kadam aage chalk se line banao. Chal kar aao, lambi leg se front heel line par rakho aur ball daalo.",
  },
  kneeling_bowls: {
    name: "Ghutna tek kar bowling",
    how: "Pichhla ghutna kisi naram cheez par teko, front foot aage rakho. Chest ko front thigh ke upar le jaate hue net mein ball daalo.",
  },
  follow_through_cone: {
    name: "Cone tak follow-through",
    how: "Crease se chaar kadam aage, pitch se zara hat kar cone rakho. Chhote run-up se ball daalo, chest batter ki taraf le jao aur cone tak daudo.",
  },
  cone_corridor: {
    name: "Cone corridor",
    how: "Crease ke aar-paar ek metre ke gap par cones ki do line lagao. Chhote run-up se ball daalo; nazar seedhi aur sir corridor ke andar rahe.",
  },
  paused_stride: {
    name: "Ruk kar stride",
    how: "Bowling arm neeche aur peeche rakh kar delivery stride mein aao. Front foot padte hi ek pal ruko, phir ball daalo.",
  },
  one_step_bowls: {
    name: "Ek step se bowling",
    how: "Back foot par khade ho, ek step lo aur ball daalo. Pehle front foot padne do, phir haath ko ek hi jhatke mein ghumao.",
  },
  heel_first_walks: {
    name: "Heel-first walk-through",
    how: "Front foot ka panja upar kheench kar chalte hue aao. Heel par land karo, poora pair tikne do aur aaram se ball daalo.",
  },
  target_bowls: {
    name: "Target par bowling",
    how: "Off stump ki line mein good length par towel rakho. Chhote run-up se ball daalo aur gino ki kitni lagin.",
  },
  full_run_up: {
    name: "Poora run-up",
    how: "Poore run-up se overs daalo aur aaj ki drill ki bas ek baat dhyan mein rakho. Action bikharne lage to ruk jao.",
  },
  split_squat_hold: {
    name: "Split-squat hold",
    how: "Lamba kadam lo aur itna neeche jao ki dono ghutne achhe se mudein. Chest upar aur front knee pair ke upar rakh kar ruke raho.",
  },
  medicine_ball_throw: {
    name: "Overhead medicine-ball throw",
    how: "1 se 2 kg ki ball ya football dono haathon se sir ke upar pakdo. Stride mein aakar use aage aur neeche phenko; chest saath jaye.",
  },
  side_plank: {
    name: "Side plank",
    how: "Ek forearm ke sahare karwat par leto. Hips itne uthao ki sir se pair tak body seedhi ho, aur saans lete raho.",
  },
  anti_rotation_press: {
    name: "Anti-rotation press",
    how: "Chest ki height par bandhe band ke bagal mein khade ho. Body ghumaye bina dono haathon se use saamne dhakelo, phir wapas lao.",
  },
  calf_raise: {
    name: "Ek pair par calf raise",
    how: "Deewar par haath rakh kar ek pair par khade ho. Panje par utho aur dheere-dheere neeche aao.",
  },
  squat: {
    name: "Squat",
    how: "Pair kandhon jitne kholo, thighs zameen ke barabar hone tak baitho, phir utho. Coach saath na ho to bina weight ke karo.",
  },
  push_up: {
    name: "Push-up",
    how: "Sir se heel tak body seedhi rakho, chest neeche lao aur upar push karo. Aasaan karna ho to haath bench par rakho.",
  },
  band_row: {
    name: "Band row",
    how: "Chest ki height par bandhe band ke saamne khade ho. Use pasliyon tak kheencho, kandhe peeche dabao aur dheere chhodo.",
  },
  glute_bridge: {
    name: "Glute bridge",
    how: "Ghutne mod kar seedhe leto. Heels se zor laga kar hips uthao, ruko aur neeche lao.",
  },
  dead_bug: {
    name: "Dead bug",
    how: "Seedhe let kar haath aur ghutne upar uthao. Peeth zameen se lagaye rakho aur ek haath aur doosri taraf ki leg dheere-dheere neeche lao.",
  },
  drop_and_stick: {
    name: "Drop-and-stick landing",
    how: "Kareeb 20 cm oonchi seedhi se front foot par utro. Bina awaaz aur bina baithe land karo, aur do second ruko.",
  },
  pogo_hops: {
    name: "Pogo hops",
    how: "Ghutne lagbhag seedhe rakh kar ankles ke zor se dono pairon par uchhlo. Zameen jitni jaldi ho sake chhodo.",
  },
  hop_and_stick: {
    name: "Ek pair par hop-and-stick",
    how: "Ek pair par aage koodo aur usi pair par land karo. Bina baithe do second tike raho.",
  },
  low_bounds: {
    name: "Neechi, lambi jumps",
    how: "Jog karte hue aao aur flat marker ke upar se aage ki taraf koodo, upar nahi. Back foot par land karke daudte raho. Ball ke bina.",
  },
  run_throughs: {
    name: "Run-throughs",
    how: "Crease se door, ball daale bina poora run-up daudo. Tezi aise badhao ki aakhri steps sabse tez hon.",
  },
  mini_hurdles: {
    name: "Mini-hurdle runs",
    how: "Chhe chhote hurdles ya cones ek-ek kadam ki doori par rakho. Seedhe reh kar tez aur barabar kadmon se unke upar se daudo.",
  },
  build_up_runs: {
    name: "Build-up runs",
    how: "30 metre daudo: jogging se shuru karke kareeb 80% zor tak jao. Chal kar lauto.",
  },
  skipping: {
    name: "Skipping",
    how: "Rassi ke saath ya uske bina, panjon par halke-halke koodo.",
  },
  warm_up: {
    name: "Warm-up",
    how: "Halki jogging karo, phir leg swings, lunges aur arm circles. Aakhir mein do thodi tez daud lagao.",
  },
  easy_walk: {
    name: "Aaram ki walk",
    how: "Itne aaram se chalo ki baat kar sako. Yeh din recovery ka hai.",
  },
  leg_swings: {
    name: "Leg swings",
    how: "Deewar pakad kar ek leg aage-peeche jhulao, har baar thoda aur upar.",
  },
  open_book: {
    name: "Open book",
    how: "Ghutne mod kar karwat par leto, haath saamne rakho. Upar wala haath dheere-dheere doosri taraf kholo aur nazar usi par rakho.",
  },
  ankle_rocks: {
    name: "Ankle rocks",
    how: "Ek ghutna teko aur heel zameen par rakhte hue front knee ko panje ke upar tak le jao.",
  },
  hip_flexor_stretch: {
    name: "Hip-flexor stretch",
    how: "Ek ghutna teko, hips andar kheencho aur tab tak aage jao jab tak hip ke saamne halka stretch na lage.",
  },
  hamstring_stretch: {
    name: "Hamstring stretch",
    how: "Ek heel neeche step par rakho aur halka stretch lagne tak hips se aage jhuko. Jhatka mat do.",
  },
  calf_stretch: {
    name: "Calf stretch",
    how: "Deewar par haath tikao, ek leg peeche seedhi rakho aur uski heel zameen par rahe.",
  },
};
