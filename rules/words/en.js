export default {
  view: { side: "Side-on", front: "Front-on", back: "Back-on" },
  arm: { right: "Right arm", left: "Left arm" },
  group: { knee: "Knees", trunk: "Trunk", arm: "Bowling arm", feet: "Feet and timing", runUp: "Run-up and bound" },
  moment: { bfc: "Back-foot contact", ffc: "Front-foot contact", release: "Release" },
  shortMoment: { bfc: "BFC", ffc: "FFC", release: "Release" },
  unit: { deg: "°", ms: "ms", leg: "leg lengths", "steps/s": "steps/s" },

  measurement: {
    front_knee_ffc: {
      name: "Front knee at front-foot contact",
      short: "Front knee",
      meaning:
        "How straight your front leg is as it lands; 180° is straight. Top fast bowlers usually land at 158° to 170°.",
    },
    front_knee_release: {
      name: "Front knee at release",
      short: "Front knee",
      meaning:
        "How straight your front leg is as you let go; 180° is straight. A firm leg gives you something to bowl over. Top fast bowlers are usually between 148° and straight.",
    },
    front_knee_brace: {
      name: "Front-knee brace",
      short: "Brace",
      meaning:
        "How much your front knee straightens (plus) or bends (minus) from landing to release. Read it with the knee angles: a leg that stays bent also gives 0°.",
    },
    front_knee_lowest: {
      name: "Front knee at its most bent",
      short: "Lowest knee",
      meaning:
        "The most your front knee bends between landing and release. Within 10° of your landing angle means that the leg held firm.",
    },
    front_leg_plant: {
      name: "Front-leg plant",
      short: "Leg plant",
      meaning:
        "How far out in front your leg lands, measured from upright. A leg planted well ahead works as a brake. Top fast bowlers are usually at 32° to 40°.",
    },
    back_knee_bfc: {
      name: "Back knee at back-foot contact",
      short: "Back knee",
      meaning:
        "How straight your back leg is as it lands from the bound; 180° is straight. Sinking deep into this knee slows you through the crease.",
    },
    trunk_forward_bfc: {
      name: "Trunk lean at back-foot contact",
      short: "Trunk",
      meaning:
        "How your body leans as your back foot lands. 0° is upright, plus is toward the batter and minus is leaning back.",
    },
    trunk_forward_ffc: {
      name: "Trunk lean at front-foot contact",
      short: "Trunk",
      meaning:
        "How your body leans as your front foot lands. 0° is upright and plus is toward the batter. Staying tall here leaves room to drive forward.",
    },
    trunk_forward_release: {
      name: "Trunk lean at release",
      short: "Trunk",
      meaning:
        "How far your body has come over your front leg as you let go. 0° is upright and plus is toward the batter.",
    },
    trunk_flexion: {
      name: "Trunk drive",
      short: "Trunk drive",
      meaning:
        "How far your body swings forward from front-foot contact to release. In a lab, top fast bowlers' upper bodies usually move 23° to 39°; a phone video gives only a rough match.",
    },
    trunk_sideways_release: {
      name: "Sideways lean at release",
      short: "Side lean",
      meaning:
        "How far your body tilts sideways as you let go. 0° is upright and plus is away from your bowling arm. Some tilt is normal; a lot is called falling away.",
    },
    arm_angle_ffc: {
      name: "Bowling arm at front-foot contact",
      short: "Arm",
      meaning:
        "Where your arm points as your front foot lands: 0° is down, 90° straight back and 180° up. A smaller number is a later arm, which quicker bowlers tend to have.",
    },
    arm_angle_release: {
      name: "Bowling arm at release",
      short: "Arm",
      meaning:
        "Where your arm points as you let go: 180° is straight up, and more is past upright toward the batter. The arm moves very fast here, so treat this number as rough.",
    },
    arm_swing_time: {
      name: "Arm swing time",
      short: "Arm swing",
      meaning:
        "How long your arm takes from pointing straight back to release. A shorter time is a quicker arm. Compare it with your own earlier clips.",
    },
    foot_strike: {
      name: "Front-foot strike",
      short: "Foot strike",
      meaning:
        "The tilt of your front foot as it lands; plus is toes up. Above about 8° is heel first, below about -2° is forefoot first, and in between is flat.",
    },
    bfc_to_ffc_time: {
      name: "Back foot to front foot",
      short: "BFC to FFC",
      meaning:
        "The time from your back foot landing to your front foot landing. Top fast bowlers usually take 160 to 225 ms, and juniors 140 to 255 ms.",
    },
    ffc_to_release_time: {
      name: "Front foot to release",
      short: "FFC to release",
      meaning:
        "The time from your front foot landing to letting go. Top fast bowlers usually take 90 to 115 ms, and juniors 90 to 165 ms.",
    },
    back_foot_contact_time: {
      name: "Back-foot ground contact",
      short: "Back foot down",
      meaning:
        "How long your back foot stays on the ground. Coaches like a short, springy contact that keeps you moving through the crease.",
    },
    front_foot_contact_time: {
      name: "Front-foot ground contact",
      short: "Front foot down",
      meaning:
        "How long your front foot stays on the ground, from landing until you follow through over it. Compare it with your own earlier clips.",
    },
    bound_time: {
      name: "Bound time",
      short: "Bound",
      meaning:
        "How long you are in the air between take-off and your back foot landing. A very long time usually means that you jump up more than forward.",
    },
    crossover_step: {
      name: "Crossover step",
      short: "Crossover",
      meaning:
        "The step in which your back leg passes your front leg to land at back-foot contact. It is measured from take-off to landing, in lengths of your own leg.",
    },
    delivery_stride: {
      name: "Delivery stride",
      short: "Stride",
      meaning:
        "The distance from where your back foot lands to where your front foot lands, in lengths of your own leg. It should be long enough to brace, and short enough to get over.",
    },
    run_up_rhythm: {
      name: "Run-up rhythm",
      short: "Rhythm",
      meaning:
        "How many steps you take each second just before the bound. Aim to build smoothly, and to repeat the same rhythm every ball.",
    },
  },

  variant: {
    past_straight: {
      name: "Past straight",
      meaning: "Your knee is bent backwards, past straight: it counts as straight.",
    },
    heel: { name: "Heel first", meaning: "You land heel first." },
    flat: { name: "Flat", meaning: "You land with a flat foot." },
    forefoot: { name: "Forefoot first", meaning: "You land forefoot first." },
  },

  keyFrame: {
    side: {
      bfc: "Look for a tall body and a firm back leg, so that your run-up carries on through the crease.",
      ffc: "Look for a long front leg planted well ahead of you, with the bowling arm still held back.",
      release: "Look for a firm front knee, your chest driving over it, and the arm reaching high.",
    },
    end: {
      bfc: "Look for your head above your back foot, and your body heading straight down the pitch.",
      ffc: "Look for your front foot landing in line with the target, and your front arm close to your body.",
      release: "Look for level eyes and a head that stays near your front leg, not falling away to the side.",
    },
  },

  reason: {
    needs_side_view: "This needs a side-on clip. Film from the side, level with the crease.",
    needs_end_view: "This needs a front-on or back-on clip. Next time, add one filmed from in line with the pitch.",
    no_bowler: "No bowler was found. Film in good light, close enough for the bowler to fill a third of the height.",
    no_delivery:
      "No bowling action was found. Film one whole delivery, from the last steps of the run-up to the follow-through.",
    poor_tracking:
      "The bowler could not be followed clearly enough. Film closer, in good light, with no net or person in the way.",
    end_on_in_side_slot:
      "This clip was given as side-on, but it looks down the pitch. Analyse it again as front-on or back-on, or film from the side.",
    side_on_in_end_slot:
      "This clip was given as front-on or back-on, but it was filmed from the side. Analyse it again as side-on, or film from in line with the pitch.",
    not_in_line:
      "The camera is too far to one side of the bowler's run, so leaning forward looks like leaning sideways. Stand in line with the run-up.",
    not_square:
      "The camera is too far round from square-on, which bends the angles. Stand level with the crease and face straight across the pitch.",
    camera_tilted: "The camera is tilted, which skews this angle. Hold the phone level, or stand it on a tripod.",
    feet_out_of_frame: "The feet are out of the picture. Step back until you see some ground below them.",
    joints_out_of_frame:
      "Part of the body is out of the picture here. Step back until you see the feet and the raised hand.",
    joints_unclear:
      "The joints are hidden or blurred here. Film in brighter light, in kit that stands out, with nothing in the way.",
    bfc_not_seen: "The back foot's landing was not seen. Start filming earlier, and keep the bound in the picture.",
    ffc_not_seen: "The front foot's landing was not seen. Keep the crease and both feet in clear view.",
    release_not_seen: "The release was not seen. Leave room above the head for the bowling hand, and keep filming.",
    take_off_not_seen: "The take-off into the bound was not seen. Step back to get more of the run-up in the picture.",
    toe_off_not_seen:
      "The foot was not seen leaving the ground. Keep the feet in view until the follow-through is over.",
    too_few_steps: "This needs three run-up steps before the bound. Step back, and start filming earlier.",
    capture_rate_doubtful:
      "The movement does not fit this clip's frame rate, so times would be wrong. Check the rate it was filmed at, or use the camera's original file.",
    speed_changes:
      "The clip changes speed part-way, so times would be wrong. Use the camera's original file, or make the whole clip slow motion.",
    too_few_frames: "There are too few frames to measure this. Film in slow motion, at 120 or 240 frames a second.",
    camera_motion_unclear: "The camera moves too much to measure along the ground. Keep the phone still.",
    nothing_to_score:
      "Some things were measured, but none that can be scored. Film side-on, with the whole body in the picture.",
    cancelled: "You cancelled this analysis. Nothing was charged.",
    upload_abandoned: "The upload did not finish. Check your connection and retry.",
    timed_out: "The analysis took too long and was stopped. Trim the clip to one delivery and try again.",
    server_fault: "Something went wrong on our side. Retry, and if it happens again, film a new clip.",
  },

  notice: {
    two_deliveries: "This clip holds more than one delivery. The clearest one was measured.",
    arm_differs: "The bowling arm in this clip is not the one you set. The arm in the clip was measured.",
    low_fps: "This clip has {{fps}} frames a second, so its timings are rough. Slow motion at 120 or 240 is better.",
    stated_fps_unused: "The file itself says that it was filmed at {{fps}} frames a second, so that rate was used.",
    cut_off: "This file is cut off or damaged. The part that plays was used.",
  },

  refusal: {
    missing_file: "There is no such file.",
    unreadable_file: "This file cannot be read: permission was denied.",
    not_a_file: "This is not a file. Choose a video.",
    empty_file: "This file is empty. Save or copy the clip again.",
    not_video: "This file is not a video. Choose an MP4, MOV or WebM clip.",
    damaged_file: "This video is cut off or damaged, and too little of it plays. Copy it from the camera again.",
    too_big: "This file is {{megabytes}} MB, and the limit is {{limit}} MB. Trim it to one delivery.",
    picture_too_large: "This video is {{width}}×{{height}}, which is larger than 4K. Film at 1080p.",
    picture_too_small: "This video is only {{width}}×{{height}}, too small to see a bowler in. Film at 720p or 1080p.",
    too_many_frames: "This video has over {{limit}} frames, more than 15 seconds can hold. Trim it to one delivery.",
    too_short: "This clip is too short: it plays for {{seconds}} s and needs at least 1 s. Keep the whole delivery.",
    too_long: "This clip is too long: it covers {{seconds}} s and the limit is {{limit}} s. Trim it to one delivery.",
    low_fps: "This clip was filmed at {{fps}} frames a second, and the least is {{limit}}. Film in slow motion.",
    low_fps_or_slowed:
      "This clip plays at {{fps}} frames a second, and the least is {{limit}}. If it is slow motion, state the capture rate it was filmed at or use the camera's original file. If not, film again in slow motion.",
    bad_capture_fps: "The capture rate must be a number from 1 to {{limit}}, such as 120 or 240.",
    no_clips: "Add at least one clip.",
    too_many_clips: "One delivery takes at most two side-on clips, one front-on and one back-on.",
    side_required: "Add a side-on clip. Most measurements come from it.",
    frame_out_of_range: "That frame is not in this clip.",
    moments_out_of_order: "Back-foot contact, front-foot contact and release must come in that order.",
    nothing_to_correct: "No delivery was measured in this clip, so it has no moments to move.",
  },

  command: {
    decoding: "Reading the clip",
    tracking: "Tracking the bowler",
    drawing: "Drawing the overlay",
    at: "frame {{frameIndex}}, at {{time}}",
    unsupported: "Unsupported",
    score: "Action score: {{actionScore}} / 100",
    saved: "Saved in {{out}}",
  },
};
