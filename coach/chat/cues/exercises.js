/** Exercises asked for by name. Each is also found by its full name in every language. */
export default {
  standing_bowls: {
    names: `standing_bowl standing_drill`,
  },

  walk_through_bowls: {
    names: `walk_through walkthrough वॉक_थ्रू`,
  },

  jog_through_bowls: {
    names: `jog_through`,
  },
  kneeling_bowls: {
    names: `kneeling`,
  },

  cone_corridor: {
    names: `corridor गलियारा`,
  },

  paused_stride: {
    names: ``,
  },

  one_step_bowls: {
    names: ``,
  },

  split_squat_hold: {
    names: `split_squat स्प्लिट_स्क्वॉट`,
  },

  medicine_ball_throw: {
    names: `medicine_ball med_ball मेडिसिन_बॉल`,
  },

  side_plank: {
    names: `plank प्लैंक`,
  },

  anti_rotation_press: {
    names: `anti_rotation pallof`,
  },
  calf_raise: {
    names: `calf_raise`,
  },

  squat: {
    names: `स्क्वाट`,
  },

  push_up: {
    names: `pushup press_up पुशअप`,
  },

  drop_and_stick: {
    names: `drop_stick`,
  },

  pogo_hops: {
    names: `pogo पोगो`,
  },
  hop_and_stick: {
    names: `hop_stick`,
  },

  mini_hurdles: {
    names: `hurdle हर्डल`,
  },
};
