export function createFakeMailSender() {
  const sentMails = [];
  return {
    sentMails,
    async sendMail(mail) {
      sentMails.push(mail);
    },
  };
}
