export default {
  knee: "A braced front leg lands long and stays firm, so your hips stop and your upper body is thrown over it. Learn it slowly, from standing and walking, before you try it from a run.",
  backFoot:
    "The back foot should land under you and leave quickly. Sinking into the back knee, or leaning back over it, stalls the run-up.",
  trunk: "Stay tall until the front foot lands, then drive your chest at the batter and over the front leg.",
  fallingAway:
    "Some sideways lean is normal. A lot sends your effort off line: run in straight, keep your eyes level and your head near your front leg.",
  arm: "Let the front foot land first, then bring a long, relaxed arm over quickly and let go high.",
  footStrike:
    "Most quick bowlers land on the heel or flat, with the toes pointing near the batter. Landing on the toes makes the leg harder to hold firm.",
  tempo: "From back foot to front foot to release should feel like one movement, with no pause at the crease.",
  contact:
    "Ground contact is the time from a foot landing until its toes leave. Short, springy contacts keep you moving through the crease.",
  bound: "The bound only has to set you up to bowl. Jump forward, long and low, not up.",
  crossover:
    "The crossover is the step in which your back leg passes your front leg to land at back-foot contact. Keep it heading at the stumps.",
  stride:
    "The delivery stride runs from back foot to front foot. Too short is hard to brace, and too long is hard to get over.",
  rhythm:
    "Start easy and build, so that the last steps are your quickest and you are still balanced. Do not slow down or stutter before the bound.",
  runUpLength:
    "To find your run-up, start at the crease, run away from it and bowl when it feels right. Repeat until you land on the same spot, then measure it with a tape. Most need 10 to 20 steps; longer helps only if you are still building at the end.",
  pace: "Pace comes mostly from four things: a quicker run-up, a firm front leg, the chest driving forward and a late arm. Work on one at a time, get stronger, and rest between bowling days. Straining harder rarely helps.",
  accuracy:
    "For line and length, repeat the same run-up, keep your head still and look at one spot. Put a towel on a good length and count your hits in each over. Change one thing at a time.",
  noBall:
    "Overstepping usually starts in the run-up. Measure it with a tape, start on the same foot, add a check mark half-way, and keep to the line in the nets too. Moving your mark back rarely cures it alone.",
  swing:
    "Swing needs an upright seam and a firm wrist behind the ball. Point the seam at the slips for outswing and at fine leg for inswing, and pitch it up. Reverse swing needs an old, dry ball with one rough side.",
  yorker:
    "For a yorker, keep your usual action and look at the base of the stumps. Put a shoe on the batting crease and bowl an over at it inside your normal spell.",
  bouncer:
    "For a bouncer, stay tall, hold the ball a moment longer and hit the middle of the pitch. It takes more out of you, so bowl only a few in a spell, and only to a batter in a helmet.",
  slowerBall:
    "A slower ball works when the run-up and arm look the same. Start with a cutter, rolling your fingers down one side of the ball. Get one reliable before you learn another.",
  grip: "Hold the ball in your fingers, not your palm: two fingers on top beside the seam, thumb underneath. Keep the wrist cocked behind it and flick down the seam. The app does not measure the wrist or grip.",
  frontArm:
    "Reach the non-bowling arm up toward the target, then pull it down close to your ribs. If it swings out wide, your head tends to follow. The app does not measure the front arm.",
  followThrough:
    "Let the bowling arm finish past your opposite hip, and run on for four or five steps, moving off the pitch. Stopping short means that you were slowing before release.",
  actionType:
    "Side-on, front-on and in-between actions can all be quick. Keep the one that comes naturally, borrow ideas rather than a star's whole action, and ask a coach to watch before you change it.",
  sleep: "Sleep eight to ten hours, at regular times. It does more for recovery than anything you can buy.",
  recovery:
    "Leave a day between bowling days, cool down with a walk and a stretch, eat and sleep well. If you are unusually tired, rest or do only mobility, which still keeps your streak.",
  missed:
    "Let a missed session go and carry on with today's. Never double up on bowling. After more than a week off, start again from the first week's amounts.",
  warmUp:
    "Warm up for about ten minutes: a jog, leg swings, lunges, arm circles and two quicker runs. Then build up from walk-through bowls. Count those balls too.",
  gym: "Two gym days a week is enough: squats, split squats, bridges, push-ups, rows and planks. Learn them with body weight, add load only with a coach watching, and avoid heavy legs just before you bowl.",
  home: "You need little kit. Use body weight for strength, a football for a medicine ball and bottles for cones. Shadow bowling, hops and planks all fit in a room or on a terrace.",
  stamina:
    "For longer spells, run the way you bowl: six 30-metre runs with a walk back make one over. Do two or three such overs on days when you do not bowl, and add slowly.",
  mobility:
    "Ten minutes a day on ankles, hips, hamstrings and upper back is plenty. Use moving stretches before training and gentle 30-second holds after it.",
  hydration:
    "Drink water before, during and after every session, a few mouthfuls each over. In the heat, add nimbu pani with a pinch of salt, or buttermilk, and train early or late.",
  supplements:
    "I do not recommend supplements or energy drinks. Ordinary food can give you what you need: dal, paneer, curd, milk, soya or eggs. Ask a doctor or dietitian before you take anything.",
  weight:
    "I do not give advice on losing or gaining weight. Eat regular, full meals to fuel your training, and ask a doctor or dietitian if your weight worries you.",
  build:
    "Fast bowlers come in many heights, and start at many ages. Technique, strength and patience are what you can change. If you are still growing, keep spells short and have an adult watch your gym work.",
  shoes:
    "Wear well-fitting, cushioned shoes that support the ankle: spikes on grass and rubber soles on hard pitches. Do not bowl barefoot or on a slippery surface.",
  match:
    "Keep the day before a match light, sleep well, and eat two to three hours before play. Mark your run-up and warm up fully. A match replaces a bowling session, and is no place to try a new action.",
  nerves:
    "Nerves are normal. Use the same routine for every ball: breathe out, pick one target, run in. After a bad ball, go back to your stock delivery and leave technique for the nets.",
  tennisBall:
    "A tennis or tape ball is fine for drills, and those balls count toward your week. A leather ball is heavier and has a seam, so build up to it gradually.",
  filming:
    "Film one delivery in slow motion, at 120 or 240 frames a second. Stand side-on, level with the crease, with the phone still and level at hip height. Keep the whole body in the picture, in good light. Add a front-on clip for sideways lean.",
  trust:
    "These numbers come from one camera, so each has a margin, shown beside it. Treat a change smaller than that margin as no change. If a moment is on the wrong frame, move it on the Video tab and the results follow.",
  moments:
    "BFC is back-foot contact, when your back foot lands from the bound. FFC is front-foot contact, when your front foot lands. Release is when the ball leaves your hand. The angles are measured at those three moments.",
  retest:
    "A change usually takes four to six weeks of practice to show. Film again from the same spot after the four-week plan, then open Compare: it shows which measurements clearly changed.",
  pdf: "Open a full analysis and tap PDF to share the report with your coach.",
  account:
    "Your first pose analysis and ten chat messages are free. After that an analysis costs one credit. Pro gives ten full analyses a month, plans that adapt and unlimited chat; see the Store. Languages are in Settings.",
  hello:
    "Hello! I am the app's automatic coach. Ask me about your measurements, what to work on, your plan, your training or food.",
  thanks: "You are welcome. Bowl well!",
};
