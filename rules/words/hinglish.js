export default {
  view: { side: "Side se", front: "Saamne se", back: "Peeche se" },
  arm: { right: "Right arm", left: "Left arm" },
  group: { knee: "Ghutne", trunk: "Upper body", arm: "Bowling arm", feet: "Pair aur timing", runUp: "Run-up aur jump" },
  moment: { bfc: "Back foot landing", ffc: "Front foot landing", release: "Release" },
  shortMoment: { bfc: "BFC", ffc: "FFC", release: "Release" },
  unit: { deg: "°", ms: "ms", leg: "taang ki lambai", "steps/s": "kadam/sec" },

  measurement: {
    front_knee_ffc: {
      name: "Front foot landing par front knee",
      short: "Front knee",
      meaning:
        "Land karte waqt aapki front leg kitni seedhi hai; 180° matlab bilkul seedhi. Top fast bowlers aam taur par 158° se 170° par land karte hain.",
    },
    front_knee_release: {
      name: "Release par front knee",
      short: "Front knee",
      meaning:
        "Ball chhodte waqt aapki front leg kitni seedhi hai; 180° matlab bilkul seedhi. Leg mazboot ho to body uske upar se nikalti hai. Top fast bowlers aam taur par 148° se poori seedhi leg ke beech rehte hain.",
    },
    front_knee_brace: {
      name: "Front knee ka brace",
      short: "Brace",
      meaning:
        "Landing se release tak front knee kitna seedha hota hai (plus) ya mudta hai (minus). Ise knee angles ke saath dekho: jo leg mudi hi rahe, woh bhi 0° deti hai.",
    },
    front_knee_lowest: {
      name: "Sabse zyada muda front knee",
      short: "Sabse muda knee",
      meaning:
        "Landing aur release ke beech front knee sabse zyada kitna mudta hai. Landing angle se 10° ke andar rahe to samjho leg tiki rahi.",
    },
    front_leg_plant: {
      name: "Front leg ka plant",
      short: "Leg plant",
      meaning:
        "Khadi line ke muqable aapki leg kitni aage padti hai. Aage jami leg brake ka kaam karti hai. Top fast bowlers aam taur par 32° se 40° par rehte hain.",
    },
    back_knee_bfc: {
      name: "Back foot landing par back knee",
      short: "Back knee",
      meaning:
        "Jump se utarte waqt aapki back leg kitni seedhi hai; 180° matlab bilkul seedhi. Is ghutne par zyada baithne se aap crease par slow ho jaate ho.",
    },
    trunk_forward_bfc: {
      name: "Back foot landing par body ka jhukav",
      short: "Body",
      meaning:
        "Back foot padte waqt body kidhar jhuki hai. 0° matlab seedhi, plus matlab batter ki taraf aur minus matlab peeche.",
    },
    trunk_forward_ffc: {
      name: "Front foot landing par body ka jhukav",
      short: "Body",
      meaning:
        "Front foot padte waqt body kidhar jhuki hai. 0° matlab seedhi aur plus matlab batter ki taraf. Yahan tall rahoge to aage zor lagane ki jagah milegi.",
    },
    trunk_forward_release: {
      name: "Release par body ka jhukav",
      short: "Body",
      meaning:
        "Ball chhodte waqt body front leg ke upar kitni aa chuki hai. 0° matlab seedhi aur plus matlab batter ki taraf.",
    },
    trunk_flexion: {
      name: "Body ka aage aana",
      short: "Body drive",
      meaning:
        "Front foot landing se release tak body kitni aage aati hai. Lab mein top fast bowlers ki upper body aam taur par 23° se 39° aage aati hai; phone video se iski moti tulna hi hoti hai.",
    },
    trunk_sideways_release: {
      name: "Release par side ka jhukav",
      short: "Side jhukav",
      meaning:
        "Ball chhodte waqt body side mein kitni jhukti hai. 0° matlab seedhi aur plus matlab bowling arm se door. Thoda jhukav normal hai; zyada ho to use falling away kehte hain.",
    },
    arm_angle_ffc: {
      name: "Front foot landing par bowling arm",
      short: "Arm",
      meaning:
        "Front foot padte waqt arm kidhar hai: 0° neeche, 90° seedha peeche aur 180° upar. Chhota number matlab arm der se aata hai, jaisa tez bowlers mein aksar hota hai.",
    },
    arm_angle_release: {
      name: "Release par bowling arm",
      short: "Arm",
      meaning:
        "Ball chhodte waqt arm kidhar hai: 180° matlab theek upar, aur usse zyada matlab batter ki taraf. Yahan arm bahut tez ghoomta hai, isliye is number ko mota andaza maano.",
    },
    arm_swing_time: {
      name: "Arm swing ka time",
      short: "Arm swing",
      meaning:
        "Arm ko seedha peeche se release tak aane mein kitna time lagta hai. Kam time matlab quick arm. Ise apni pichhli clips se milakar dekho.",
    },
    foot_strike: {
      name: "Front foot kaise padta hai",
      short: "Foot strike",
      meaning:
        "Land karte waqt front foot ka angle; plus matlab panja upar. Lagbhag 8° se upar edi pehle, lagbhag -2° se neeche panja pehle, aur beech mein flat.",
    },
    bfc_to_ffc_time: {
      name: "Back foot se front foot tak",
      short: "BFC se FFC",
      meaning:
        "Back foot padne se front foot padne tak ka time. Top fast bowlers aam taur par 160 se 225 ms lete hain, aur juniors 140 se 255 ms.",
    },
    ffc_to_release_time: {
      name: "Front foot se release tak",
      short: "FFC se release",
      meaning:
        "Front foot padne se ball chhodne tak ka time. Top fast bowlers aam taur par 90 se 115 ms lete hain, aur juniors 90 se 165 ms.",
    },
    back_foot_contact_time: {
      name: "Back foot ka zameen par time",
      short: "Back foot time",
      meaning:
        "Back foot kitni der zameen par rehta hai. Coach chahte hain ki pair spring ki tarah jaldi uthe, taaki aap crease par ruko nahi.",
    },
    front_foot_contact_time: {
      name: "Front foot ka zameen par time",
      short: "Front foot time",
      meaning:
        "Landing se follow-through tak front foot kitni der zameen par rehta hai. Ise apni pichhli clips se milakar dekho.",
    },
    bound_time: {
      name: "Jump ka time",
      short: "Jump",
      meaning:
        "Take-off se back foot padne tak aap kitni der hawa mein rehte ho. Bahut lambe time ka matlab aksar yeh hai ki aap aage kam aur upar zyada koodte ho.",
    },
    crossover_step: {
      name: "Crossover kadam",
      short: "Crossover",
      meaning:
        "Woh kadam jismein back leg front leg ko paar karti hai aur back foot land karta hai. Ise take-off se landing tak, aapki apni taang ki lambai mein naapa jaata hai.",
    },
    delivery_stride: {
      name: "Delivery stride",
      short: "Stride",
      meaning:
        "Back foot padne ki jagah se front foot padne ki jagah tak ki doori, aapki apni taang ki lambai mein. Itni lambi ho ki leg jam sake, aur itni chhoti ki body uske upar aa sake.",
    },
    run_up_rhythm: {
      name: "Run-up ka rhythm",
      short: "Rhythm",
      meaning:
        "Jump se theek pehle aap har second kitne kadam lete ho. Rhythm dheere-dheere badhao, aur har ball par wahi rhythm dohrao.",
    },
  },

  variant: {
    past_straight: {
      name: "Seedhe se bhi peeche",
      meaning: "Aapka ghutna seedhe se bhi peeche ki taraf muda hai: ise seedha hi maana jaata hai.",
    },
    heel: { name: "Edi pehle", meaning: "Aapki edi pehle padti hai." },
    flat: { name: "Flat", meaning: "Aapka pair flat padta hai." },
    forefoot: { name: "Panja pehle", meaning: "Aapka panja pehle padta hai." },
  },

  keyFrame: {
    side: {
      bfc: "Dekho ki body tall ho aur back leg mazboot, taaki run-up ka zor crease ke paar jaaye.",
      ffc: "Dekho ki front leg lambi hokar kaafi aage jame, aur bowling arm abhi peeche hi ho.",
      release: "Dekho ki front knee tika ho, chest uske upar se aage jaaye aur arm ooncha ho.",
    },
    end: {
      bfc: "Dekho ki sir back foot ke upar ho aur body seedhi pitch ki taraf ja rahi ho.",
      ffc: "Dekho ki front foot target ki line mein pade aur front arm body ke paas rahe.",
      release: "Dekho ki nazar seedhi rahe aur sir front leg ke paas rahe, side mein na gire.",
    },
  },

  reason: {
    needs_side_view: "Iske liye side se bani clip chahiye. Crease ki line mein khade hokar side se video banao.",
    needs_end_view:
      "Iske liye saamne ya peeche se bani clip chahiye. Agli baar pitch ki line se bani ek clip bhi jodo.",
    no_bowler:
      "Koi bowler nahi dikha. Achhi roshni mein itne paas se video banao ki bowler frame ki ek-tihai height bhare.",
    no_delivery:
      "Bowling action nahi dikha. Run-up ke aakhri kadmon se follow-through tak, ek poori delivery ka video banao.",
    poor_tracking:
      "Bowler theek se track nahi ho paaya. Paas se, achhi roshni mein video banao, aur beech mein net ya koi aur na ho.",
    end_on_in_side_slot:
      "Yeh clip side wali batayi gayi hai, par pitch ki line se bani hai. Ise saamne ya peeche wali batakar dobara bhejo, ya side se video banao.",
    side_on_in_end_slot:
      "Yeh clip saamne ya peeche wali batayi gayi hai, par side se bani hai. Ise side wali batakar dobara bhejo, ya pitch ki line se video banao.",
    not_in_line:
      "Camera bowler ke run ki line se bahut hatkar hai, isliye aage ka jhukaav side ka jhukaav dikhta hai. Run-up ki seedh mein khade ho.",
    not_square:
      "Camera bahut tirchhi jagah par hai, jisse angles bigadte hain. Crease ki line mein khade ho aur camera seedha pitch ke aar-paar rakho.",
    camera_tilted: "Camera tedha hai, jisse yeh angle bigadta hai. Phone seedha pakdo ya tripod par rakho.",
    feet_out_of_frame: "Pair frame se bahar hain. Itna peeche hato ki pairon ke neeche ki zameen bhi dikhe.",
    joints_out_of_frame:
      "Yahan body ka kuch hissa frame se bahar hai. Itna peeche hato ki pair aur utha hua haath dono dikhein.",
    joints_unclear:
      "Yahan joints chhipe hue ya dhundhle hain. Zyada roshni mein, alag dikhne wale kapdon mein video banao, aur beech mein kuch na ho.",
    bfc_not_seen: "Back foot ki landing nahi dikhi. Video pehle shuru karo aur jump ko frame mein rakho.",
    ffc_not_seen: "Front foot ki landing nahi dikhi. Crease aur dono pair saaf dikhne chahiye.",
    release_not_seen: "Release nahi dikha. Sir ke upar haath ke liye jagah chhodo aur video chalta rehne do.",
    take_off_not_seen: "Jump ka take-off nahi dikha. Peeche hato taaki run-up ka zyada hissa frame mein aaye.",
    toe_off_not_seen: "Pair zameen se uthta nahi dikha. Follow-through poora hone tak pairon ko frame mein rakho.",
    too_few_steps:
      "Iske liye jump se pehle run-up ke teen kadam dikhne chahiye. Peeche hato aur video pehle shuru karo.",
    capture_rate_doubtful:
      "Movement is clip ke frame rate se match nahi karta, isliye timings galat aayengi. Check karo ki video kis rate par bana tha, ya camera ki original file lo.",
    speed_changes:
      "Clip beech mein slow-fast hoti hai, isliye timings galat aayengi. Camera ki original file lo, ya poori clip ko slow motion karo.",
    too_few_frames: "Ise naapne ke liye frames bahut kam hain. 120 ya 240 fps par slow motion mein video banao.",
    camera_motion_unclear: "Camera itna hilta hai ki zameen par doori nahi naapi ja sakti. Phone sthir rakho.",
    nothing_to_score:
      "Kuch cheezein naapi gayin, par unmein se kisi par score nahi banta. Side se video banao, jismein poori body dikhe.",
    cancelled: "Aapne yeh analysis cancel kar diya. Kuch charge nahi hua.",
    upload_abandoned: "Upload poora nahi hua. Apna connection check karo aur phir try karo.",
    timed_out:
      "Analysis mein bahut time laga, isliye use rok diya gaya. Clip ko ek delivery tak trim karo aur phir try karo.",
    server_fault: "Hamari taraf se kuch gadbad hui. Phir try karo, aur dobara aisa ho to nayi clip banao.",
  },

  notice: {
    two_deliveries: "Is clip mein ek se zyada delivery hain. Sabse saaf wali naapi gayi hai.",
    arm_differs: "Is clip mein bowling arm woh nahi hai jo aapne chuna tha. Clip mein dikhne wala arm naapa gaya hai.",
    low_fps: "Yeh clip {{fps}} fps ki hai, isliye timings mote taur par hain. 120 ya 240 ka slow motion behtar hai.",
    stated_fps_unused: "File khud batati hai ki woh {{fps}} fps par bani hai, isliye wahi rate liya gaya.",
    cut_off: "Yeh file adhoori ya kharab hai. Jitna hissa chalta hai, wahi liya gaya.",
  },

  refusal: {
    missing_file: "Aisi koi file nahi hai.",
    unreadable_file: "Yeh file padhi nahi ja sakti: permission nahi hai.",
    not_a_file: "Yeh file nahi hai. Koi video chuno.",
    empty_file: "Yeh file khaali hai. Clip dobara save ya copy karo.",
    not_video: "Yeh file video nahi hai. MP4, MOV ya WebM clip chuno.",
    damaged_file:
      "Yeh video adhoora ya kharab hai, aur iska bahut kam hissa chalta hai. Ise camera se dobara copy karo.",
    too_big: "Yeh file {{megabytes}} MB ki hai, aur limit {{limit}} MB hai. Ise ek delivery tak trim karo.",
    picture_too_large: "Yeh video {{width}}×{{height}} ka hai, jo 4K se bada hai. 1080p par video banao.",
    picture_too_small:
      "Yeh video sirf {{width}}×{{height}} ka hai, jismein bowler nahi dikhega. 720p ya 1080p par video banao.",
    too_many_frames:
      "Is video mein {{limit}} se zyada frames hain, jo 15 second mein nahi aa sakte. Ise ek delivery tak trim karo.",
    too_short:
      "Yeh clip bahut chhoti hai: {{seconds}} second chalti hai aur kam se kam 1 second chahiye. Poori delivery rakho.",
    too_long:
      "Yeh clip bahut lambi hai: {{seconds}} second ki hai aur limit {{limit}} second hai. Ise ek delivery tak trim karo.",
    low_fps: "Yeh clip {{fps}} fps par bani hai, aur kam se kam {{limit}} chahiye. Slow motion mein video banao.",
    low_fps_or_slowed:
      "Yeh clip {{fps}} fps par chalti hai, aur kam se kam {{limit}} chahiye. Agar yeh slow motion hai, to batao ki kis rate par bani thi, ya camera ki original file lo. Nahi to slow motion mein dobara video banao.",
    bad_capture_fps: "Capture rate 1 se {{limit}} ke beech ka number hona chahiye, jaise 120 ya 240.",
    no_clips: "Kam se kam ek clip jodo.",
    too_many_clips: "Ek delivery ke liye zyada se zyada do clip side se, ek saamne se aur ek peeche se le sakte ho.",
    side_required: "Side se bani clip jodo. Zyadatar measurements usi se aate hain.",
    frame_out_of_range: "Woh frame is clip mein nahi hai.",
    moments_out_of_order: "Pehle back foot landing, phir front foot landing aur phir release aana chahiye.",
    nothing_to_correct: "Is clip mein koi delivery nahi naapi gayi, isliye ismein badalne ke liye koi moment nahi hai.",
  },

  command: {
    decoding: "Clip padhi ja rahi hai",
    tracking: "Bowler track ho raha hai",
    drawing: "Overlay ban raha hai",
    at: "frame {{frameIndex}}, {{time}} par",
    unsupported: "Naapa nahi ja saka",
    score: "Action score: {{actionScore}} / 100",
    saved: "Results yahan hain: {{out}}",
  },
};
