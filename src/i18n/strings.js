// One line for each subject: its English, Hindi and Hinglish files. A key starts with its subject: t("common.retry").
export const STRINGS = {
  common: [require("./en/common.json"), require("./hi/common.json"), require("./hinglish/common.json")],
  account: [require("./en/account.json"), require("./hi/account.json"), require("./hinglish/account.json")],
  store: [require("./en/store.json"), require("./hi/store.json"), require("./hinglish/store.json")],
  settings: [require("./en/settings.json"), require("./hi/settings.json"), require("./hinglish/settings.json")],
  academy: [require("./en/academy.json"), require("./hi/academy.json"), require("./hinglish/academy.json")],
  training: [require("./en/training.json"), require("./hi/training.json"), require("./hinglish/training.json")],
};
