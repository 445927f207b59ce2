/** Questions about the bowler's own report, plan and log. Their words turn up in many questions, so most weigh less. */
export default {
  score: {
    names: `score scorecard marks points grade ank स्कोर स्कोरकार्ड अंक नंबर रेटिंग i_got only_got out_of_100
      got_only 100 percent number+kam number+कम number+low number+mila number+मिला calculated rate_action
      rate_bowl`,
    hints: `low out kam कम`,
    weight: 0.9,
  },

  gaps: {
    names: `gap weakness weak weakest wrong mistake fault flaw problem issue fix improve improvement work focus
      priority worst lacking kami kamiyan kamzori galti sudhar dikkat dhyan कमी कमजोरी सुधार सुधारना दिक्कत
      समस्या काम ध्यान change better behtar holding_back letting_down correct बेहतर action+wrong bowl+wrong
      action+problem action+kami action+कमी action+galti action+improve action+fix action+weakness advice
      suggestion salah सलाह सुझाव whats_wrong doing+wrong main_thing most_important first+fix kya_wrong
      क्या_wrong problem+kya chook चूक khami खामी प्रॉब्लम help+improve good+banu good+बनूँ holding+back
      kis_cheez किस_चीज good_karna good_करना good_karu good_करूँ any_tips some_tips`,
    hints: `biggest main first action sabse badi सबसे बड़ी एक्शन`,
    weight: 0.4,
  },

  strengths: {
    names: `strong_point strongest good_point plus_point positive doing_well doing_right did_well good_action
      best_part anything_good khoobi achhi_baat action_achha खूबी अच्छी_बात मजबूत_पक्ष action+good
      doing+good am_i_good anything+good something+good good+baat good+बात kya_good क्या_good best+action
      like+action strong+area good+report good+analysis what_are_strengths action+right good+part good+bit
      do_good tareef तारीफ keep_doing good_cheez good_चीज what_is_good whats_good what_was_good
      good_things_about best_thing_action anything+right doing+right`,
    hints: `good well right achha sahi अच्छा सही`,
  },

  summary: {
    names: `action analysis report result summary overall feedback measurement review nateeja विश्लेषण नतीजा माप
      how_did_i_do how_was how_am_i_doing what_do_you_think kaisa कैसा you_think explain+simply simple+words
      आसान+भाषा`,
    hints: `explain samjhao समझाओ`,
    weight: 0.3,
  },

  drills: {
    names: `drill exercise practice ड्रिल drill+suggest drill+batao drill+बताओ drill+which drill+kaunsi ex
      excercise`,
    hints: `best recommend`,
    weight: 0.5,
  },

  today: {
    names: `today tonight this_morning this_evening next_session evening morning shaam subah शाम सुबह right_now
      today+train today+session today+plan today+workout today+drill today+exercise what_now abhi+kya
      अभी+क्या next+workout todays_plan sets reps सेट`,
    hints: `session plan train workout सेशन प्लान`,
    weight: 0.7,
  },

  tomorrow: {
    names: `tomorrow tmrw tmr kal कल tomorrow+train tomorrow+session tomorrow+plan kal+train kal+session kal+plan
      कल+train कल+session कल+प्लान`,
    hints: `session plan train workout सेशन प्लान`,
    weight: 0.9,
  },

  week: {
    names: `plan week schedule programme routine timetable प्लान योजना शेड्यूल रूटीन next_week this_week
      coming_week week+plan week+train week+प्लान weekend monday tuesday wednesday thursday friday saturday
      sunday next+day coming+day month mahina महीना week+kya week+क्या week+what week+1 week+2 week+3 week+4
      chart चार्ट time_table roadmap`,
    hints: `next coming train session agle अगले ट्रेनिंग`,
    weight: 0.5,
  },

  log: {
    names: `streak log total history have_i_trained did_i_train have_i_done ab_tak स्ट्रीक लॉग अब_तक maine+many
      मैंने+many ive+many many+daali many+डालीं many+kiye many+किए many+किया days_in_a_row many_ball_have
      many_ball_did many_session_have many_session_did many_overs_have many_overs_did much_have much_did
      streak+day streak+many स्ट्रीक+day record+week hisab हिसाब minute+many week+total ab_tak_many
      अब_तक_many many_ball_have_i many_over_have_i last+week how_was_train`,
    hints: `many much balls sessions minutes week kitni hafte कितनी गेंदें हफ्ते सेशन`,
    weight: 1.6,
  },

  unsupported: {
    names: `unsupported not_measured blank empty no_value not_showing not_available naapa_nahi nahi_aaya नहीं_आया
      खाली number+not not+measure not+show number+missing number+blank number+empty dash measure+why
      not+available not+support`,
    hints: `measurement value row माप`,
    weight: 1.8,
  },
};
