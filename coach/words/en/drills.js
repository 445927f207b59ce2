export default {
  standing_bowls: {
    name: "Standing bowls onto a firm leg",
    how: "Stand in your delivery stride. Lift the front foot, put it down on a long, firm leg and bowl over it at half effort. Finish tall.",
  },
  walk_through_bowls: {
    name: "Walk-through bowls",
    how: "Walk three steps, land on a long front leg and bowl over it. Feel your hips stop and your chest go on.",
  },
  jog_through_bowls: {
    name: "Jog-through bowls",
    how: "Jog five steps and bowl without pausing at the crease. Keep the front leg firm; if it gives way, go back to walking.",
  },
  stride_marker_bowls: {
    name: "Bowls to a stride marker",
    how: "Chalk a line a comfortable stride ahead of your back foot. Walk in, reach the front heel to it with a long leg, and bowl.",
  },
  kneeling_bowls: {
    name: "Kneeling bowls",
    how: "Kneel on your back knee on something soft, front foot ahead. Bowl into a net, taking your chest down over the front thigh.",
  },
  follow_through_cone: {
    name: "Follow through to a cone",
    how: "Put a cone four steps past the crease, just off the pitch. Bowl from a short run, drive your chest at the batter and run on to the cone.",
  },
  cone_corridor: {
    name: "Cone corridor",
    how: "Lay two rows of cones a metre apart through the crease. Bowl from a short run with your eyes level and your head inside the corridor.",
  },
  paused_stride: {
    name: "Paused stride",
    how: "Step into your delivery stride with the bowling arm held down and back. Pause as the front foot lands, then bowl.",
  },
  one_step_bowls: {
    name: "One-step bowls",
    how: "Stand on your back foot, take one step and bowl. Let the front foot land first, then bring the arm over in one quick swing.",
  },
  heel_first_walks: {
    name: "Heel-first walk-throughs",
    how: "Walk in with the toes of your front foot pulled up. Land on the heel, let the foot go flat, and bowl gently.",
  },
  target_bowls: {
    name: "Target bowls",
    how: "Put a towel on a good length, in line with off stump. Bowl from a short run and count your hits.",
  },
  full_run_up: {
    name: "Full run-up",
    how: "Bowl in overs from your full run, with one thought from today's drills. Stop when your action gets ragged.",
  },
  split_squat_hold: {
    name: "Split-squat hold",
    how: "Take a long stride and lower until both knees are well bent. Hold still, chest up, front knee over the foot.",
  },
  medicine_ball_throw: {
    name: "Overhead medicine-ball throw",
    how: "Hold a 1 to 2 kg ball, or a football, overhead in both hands. Step into your stride and throw it forward and down, chest following.",
  },
  side_plank: {
    name: "Side plank",
    how: "Lie on your side on one forearm. Lift your hips until you are straight from head to feet, and keep breathing.",
  },
  anti_rotation_press: {
    name: "Anti-rotation press",
    how: "Stand side-on to a band fixed at chest height. Press it straight out in both hands without letting it turn you, then return.",
  },
  calf_raise: {
    name: "Single-leg calf raise",
    how: "Stand on one foot with a hand on a wall. Rise onto the toes and lower slowly.",
  },
  squat: {
    name: "Squat",
    how: "With feet shoulder-width apart, sit down until your thighs are level, then stand. Use body weight unless a coach is watching.",
  },
  push_up: {
    name: "Push-up",
    how: "Keep a straight line from head to heels, lower your chest and press up. Put your hands on a bench to make it easier.",
  },
  band_row: {
    name: "Band row",
    how: "Face a band fixed at chest height. Pull it to your ribs, squeeze the shoulder blades together and let it back slowly.",
  },
  glute_bridge: {
    name: "Glute bridge",
    how: "Lie face up with knees bent. Push through the heels to lift your hips, pause, and lower.",
  },
  dead_bug: {
    name: "Dead bug",
    how: "Lie face up with arms and knees raised. Slowly lower one arm and the opposite leg, keeping your back on the floor.",
  },
  drop_and_stick: {
    name: "Drop-and-stick landing",
    how: "Step off a low step, about 20 cm, onto your front foot. Land quietly without sinking and hold for two seconds.",
  },
  pogo_hops: {
    name: "Pogo hops",
    how: "Bounce on both feet with springy ankles and nearly straight knees. Leave the ground as quickly as you can.",
  },
  hop_and_stick: {
    name: "Single-leg hop-and-stick",
    how: "Hop forward on one leg and land on the same leg. Hold still for two seconds without sinking.",
  },
  low_bounds: {
    name: "Low, long bounds",
    how: "Jog in and bound over a flat marker, travelling forward rather than up. Land on your back foot and run on, without bowling.",
  },
  run_throughs: {
    name: "Run-throughs",
    how: "Away from the crease, run your full run-up without bowling. Build smoothly so that the last steps are the quickest.",
  },
  mini_hurdles: {
    name: "Mini-hurdle runs",
    how: "Set six low hurdles or cones a running step apart. Run over them tall, with quick, even steps.",
  },
  build_up_runs: {
    name: "Build-up runs",
    how: "Run 30 metres, building from a jog to about four-fifths effort. Walk back.",
  },
  skipping: {
    name: "Skipping",
    how: "Skip lightly on the balls of your feet, with or without a rope.",
  },
  warm_up: {
    name: "Warm-up",
    how: "Jog gently, then do leg swings, lunges and arm circles, and finish with two quicker runs.",
  },
  easy_walk: {
    name: "Easy walk",
    how: "Walk comfortably enough to hold a conversation. This is a day for recovery.",
  },
  leg_swings: {
    name: "Leg swings",
    how: "Hold a wall and swing one leg forward and back, a little higher each time.",
  },
  open_book: {
    name: "Open book",
    how: "Lie on your side with knees bent and arms in front. Open the top arm slowly to the other side, following it with your eyes.",
  },
  ankle_rocks: {
    name: "Ankle rocks",
    how: "Kneel on one knee and rock the front knee over the toes, keeping the heel down.",
  },
  hip_flexor_stretch: {
    name: "Hip-flexor stretch",
    how: "Kneel on one knee, tuck your hips under and ease forward until you feel the front of the hip stretch.",
  },
  hamstring_stretch: {
    name: "Hamstring stretch",
    how: "Put one heel on a low step and lean forward from the hips until you feel a gentle stretch. Do not bounce.",
  },
  calf_stretch: {
    name: "Calf stretch",
    how: "Lean on a wall with one leg straight behind you and its heel on the floor.",
  },
};
