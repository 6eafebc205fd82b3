const TERMS = `These terms are between you and the operator, who runs this server. You agree to them when you set up a profile.

# No abuse
There is no tolerance for objectionable content or abusive users. Do not harass, threaten, insult or impersonate anyone. Do not post anything hateful, sexual, violent or illegal, or another person’s private details.

Do not send spam, list a ground or tournament that is not real or not yours, book slots that you do not mean to use, or use more accounts to get round a limit, a block or a suspension.

# What you post
Your words and pictures stay yours. You let the operator store them and show them to others as the app does. Post only what you have the right to, and ask people before you add their name or photo.

# Blocking and reporting
You can block any person, and report a person, team, message, ground or tournament. The operator reads reports, and may hide content and suspend accounts without warning.

# Matches, bookings and money
The app takes no payments. A booking is between you and the ground’s owner, and a fee is between you and your team or the organiser. The operator does not inspect grounds or vouch for other users. You play at your own risk.

# The service
It is offered as it is, and may change or stop. Nothing here takes away a right that the law gives you. If you are too young to agree by yourself, a parent or guardian must agree for you. You can delete your account at any time.`;

// server/test/policies.test.js says which of these headings covers each table.
const PRIVACY = `This is what the server stores about you, who sees it, and for how long. The app has no adverts or trackers. The operator, who runs the server, can read all that it stores.

# Your account
Your e-mail address or mobile number is used to send you sign-in codes and urgent notices, through the operator’s mail or SMS provider. A ground’s owner sees it while you have a confirmed booking there, and for a day after it ends. No other user does.

# Your profile
Your name, username, photo, city, sports, skill level and whether you are a player or an owner can be seen by anyone who is signed in. The server also keeps your notification switches, and when you joined and agreed to the terms.

# Your position and pictures
If you let the app use your position, it sorts lists on your device. The server gets a position only when you pin a ground. Maps on a phone come from Apple or Google, who see the area shown.

Pictures are stored without their camera and location data. Anyone who has a picture’s address can open it.

# Teams and matches
The server keeps your teams, roles, requests and invitations, challenges, matches, answers and their notes, whether you have paid a fee, results and ratings, and the names that a leader adds to a roster.

Anyone signed in sees a team’s members and its matches’ times and scores. Answers and a typed place go to the squads only, and an answer’s note to your own team. A team’s name, pictures, city and description are on its share page, which needs no sign-in.

A member can share a link to a match, and a mail can hold one for you. Whoever has the link sees the match, its place, and that squad’s names and answers until a day after kick-off, with no sign-in. A leader can end the team’s links.

A post that a team needs an opponent or players can be seen by anyone who is signed in, with its note, the match’s time, its listed ground or city, and a player’s share of the fee. An offer to play and its note go to that team’s leaders, with your profile.

# Grounds and tournaments
The server keeps your bookings, with their time, price and any reason for cancelling. The ground’s owner sees them, and so does a team that you book for. A ground or tournament that you list can be seen by anyone who is signed in.

An owner can mark a booking as paid or a no-show, and bar you from their grounds. If you book by phone or in person, the owner may enter your name and number. Only that owner sees any of this. Customers’ names and numbers are erased with the owner’s account.

# Your calendar link
Anyone who has your calendar link, such as your calendar’s provider, can read the teams, times and places of your matches and bookings. Resetting it in Settings ends that.

# Messages and notices
Messages are kept with how far you have read, and are seen by the leaders of the teams in the conversation. They are not end-to-end encrypted. Notices are kept for {{noticeDays}} days.

# Blocks and reports
The people whom you block are kept until you unblock them. A report holds who made it, the reason, and the reported text as it was. It goes to the operator alone, and is kept until {{reportDays}} days after it is closed. The copied text goes sooner if its author or the reporter deletes their account.

# Security records
Codes sent and wrong tries are kept for a day, with the code, contact and network address as keyed hashes. Actions that have a daily limit are counted for a day, under a keyed hash of your contact. A sign-in is kept until {{sessionDays}} days after its last use, and the id of what a request made for {{requestDays}} days. The server’s log holds only faults, with no codes or contacts.

# On your device
The app keeps your sign-in, drafts and copies of what you have opened, so that it works offline. Signing out erases them. If you answer from a team’s link, one cookie remembers which name you tapped. There are no others.

# Deleting your account
Delete it in Settings, or with the link below. Your contact, names, photo, city, notes, message text, typed places, notices and blocks are erased at once. Your future bookings and unfinished tournaments are cancelled. Your grounds close, and lose their address, phone number and photos.

Results, ratings, past answers and past bookings stay, under an id with no name. So do the names of teams, grounds and tournaments. A team with other members stays with them. If your account was suspended, a keyed hash of its contact stays, so that the suspension holds. A backup made earlier holds your data until the operator discards it.`;

export const policies = {
  contact: 'Questions and complaints go to',
  terms: { title: 'Terms of use', text: TERMS },
  privacy: { title: 'Privacy', text: PRIVACY },
  deleteAccount: {
    title: 'Delete your account',
    intro:
      'You do not need the app. We send you a code, then show what will happen before anything is deleted.',
    erased:
      'Your contact, names, photo, city, notes, messages and the places you typed are erased at once. Results and ratings stay with the teams.',
    contact: 'E-mail or phone number',
    send: 'Send code',
    codeTitle: 'Enter your code',
    sent: 'We sent a code to {{contact}}. It works for {{minutes}} minutes.',
    printed: 'This server sends no mail or SMS. The code for {{contact}} is on its console.',
    code: 'Code',
    next: 'Continue',
    again: 'Ask for another code',
    question: 'Delete your account?',
    left: 'You leave this team.',
    handed_over: '{{heir}} becomes captain.',
    archived:
      'You are its last member with an account, so it is archived, and its description, pictures and roster are erased.',
    groundCloses: 'It closes, and its address, phone number and photos are erased.',
    yourBookings: 'Your bookings',
    bookings_one: 'Your upcoming booking is cancelled.',
    bookings_other: 'Your {{count}} upcoming bookings are cancelled.',
    yourCustomers: 'Your customers',
    groundBookings_one:
      '1 upcoming booking at your grounds is cancelled. A player is told, but not a phone customer.',
    groundBookings_other:
      '{{count}} upcoming bookings at your grounds are cancelled. Players are told, but not phone customers.',
    calledOff: 'It is called off, and its teams are told.',
    places_one: '1 upcoming match loses the place you typed, and its players are told.',
    places_other:
      '{{count}} upcoming matches lose the place you typed, and their players are told.',
    final: 'This cannot be undone.',
    changed:
      'Something changed while you were reading, so nothing was deleted. Check the list again.',
    confirm: 'Delete my account',
    keep: 'Keep my account',
    noneTitle: 'There is nothing to delete',
    none: 'No account uses {{contact}}.',
    other: 'Try another address or number',
    doneTitle: 'Your account has been deleted',
    done: 'You are signed out on every device.',
  },
};
