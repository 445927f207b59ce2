/** Other names for exercises. Each is also found by its full name in every language. */
export default {
  standing_bowls: "standing_bowl standing_drill",
  walk_through_bowls: "walk_through walkthrough वॉक_थ्रू",
  jog_through_bowls: "jog_through",
  kneeling_bowls: "kneeling",
  cone_corridor: "corridor गलियारा",
  split_squat_hold: "split_squat स्प्लिट_स्क्वॉट",
  medicine_ball_throw: "medicine_ball med_ball मेडिसिन_बॉल",
  side_plank: "plank प्लैंक",
  anti_rotation_press: "anti_rotation pallof",
  calf_raise: "calf_raise",
  squat: "स्क्वाट",
  push_up: "pushup press_up पुशअप",
  drop_and_stick: "drop_stick",
  pogo_hops: "pogo पोगो",
  hop_and_stick: "hop_stick",
  mini_hurdles: "hurdle हर्डल",
};
