// Plain text only, with a fixed subject: the names are whatever the owner typed.
const LETTERS = {
  en: ({ academy, owner, email }) => ({
    subject: "You are invited to a bowling academy",
    text: `${owner} has invited you to join "${academy}" on Cricket Bowling Analysis.

To accept or decline, open the app and sign in as ${email}. You do not need an account yet.

The academy's owner will see the analyses made in the academy, and never your personal ones. If you do not know the sender, ignore this email.`,
  }),
  hi: ({ academy, owner, email }) => ({
    subject: "आपको एक बॉलिंग अकादमी में बुलाया गया है",
    text: `${owner} ने आपको Cricket Bowling Analysis पर "${academy}" से जुड़ने का निमंत्रण भेजा है।

स्वीकार या मना करने के लिए ऐप खोलें और ${email} से साइन इन करें। पहले से खाता होना ज़रूरी नहीं है।

अकादमी के मालिक को अकादमी में किए गए विश्लेषण दिखेंगे, आपके निजी विश्लेषण कभी नहीं। अगर आप भेजने वाले को नहीं जानते, तो इस ईमेल को अनदेखा करें।`,
  }),
  hinglish: ({ academy, owner, email }) => ({
    subject: "Aapko ek bowling academy mein invite kiya gaya hai",
    text: `${owner} ne aapko Cricket Bowling Analysis par "${academy}" join karne ke liye invite kiya hai.

Accept ya decline karne ke liye app kholein aur ${email} se sign in karein. Pehle se account hona zaroori nahi hai.

Academy ke owner ko academy mein kiye gaye analyses dikhenge, aapke personal analyses kabhi nahi. Agar aap bhejne wale ko nahi jaante, to is email ko ignore karein.`,
  }),
};

/** In the owner's language, since the invited bowler may have no account to say theirs. */
export function invitationMail({ academy, owner, email }) {
  const sender =
    owner.displayName && owner.email ? `${owner.displayName} (${owner.email})` : (owner.displayName ?? owner.email);
  return { to: email, ...LETTERS[owner.appLang]({ academy: academy.name, owner: sender ?? academy.name, email }) };
}
