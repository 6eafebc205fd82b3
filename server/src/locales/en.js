/** Text that only the server shows. */
export const serverText = {
  signInCode: {
    subject: '{{code}} is your $t(terms.appName) code',
    body: '{{code}} is your $t(terms.appName) code. It works once, for {{minutes}} minutes. If you did not ask for it, ignore this message.',
  },
};
