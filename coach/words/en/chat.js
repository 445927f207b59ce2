export default {
  pain: "If anything hurts, stop bowling and training, and see a doctor or physiotherapist before you start again. Do not bowl through pain. If it is severe, or you feel faint or short of breath, get help now.",
  noAnswer:
    "I do not have an answer to that. I can help with your measurements, what to work on, drills, your plan, your training log, food and filming.",
  noAnalysis: "You have no finished analysis yet. Film a side-on delivery and I can talk about your own action.",
  needsFull:
    "A pose analysis has measurements only, and I can explain any of them. The score, findings, drills and plan come with a full analysis, which needs no new clip.",
  measured: "{{name}}: {{value}}, give or take {{margin}}. {{meaning}}",
  notMeasured: "{{name}}: not measured. {{reason}}",
  allMeasured: "Every measurement in this analysis has a value.",
  unmeasured: "Not measured: {{names}}. {{reason}}",
  score: "Your action score is {{score}} out of 100: the average of these categories, times ten.",
  lowest: "Your lowest score:",
  tryDrill: "Try this.",
  today: "Today is week {{week}}, day {{day}} of your plan.",
  tomorrow: "Tomorrow is week {{week}}, day {{day}} of your plan.",
  planOver: "Your four-week plan is over. Film a new delivery to see what changed and get the next one.",
  log: "So far this week: sessions {{sessions}}, minutes {{minutes}}, balls {{balls}}. Days in your streak: {{streak}}.",
  logIsPrivate: "A bowler's training log is private to them, so I cannot read it here.",
  easeOff: "Your log shows a lot of bowling lately. Take a day off it; a mobility session keeps your streak.",
};
