// One line for each subject: its English, Hindi and Hinglish files. A key starts with its subject: t("common.retry").
export const STRINGS = {
  common: [require("./en/common.json"), require("./hi/common.json"), require("./hinglish/common.json")],
  account: [require("./en/account.json"), require("./hi/account.json"), require("./hinglish/account.json")],
};
