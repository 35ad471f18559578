// Fictional listings, newest first. `days` count from today; `saved` marks the test member's favorites.
export const SAMPLES = [
  {
    title: 'First in the Family Scholarship',
    category: 'scholarship',
    organizer: 'Alder & Finch Foundation',
    description:
      "Full tuition and a living allowance of €7,200 a year for students who are the first in their family to go to university. Forty awards are made, each for the length of a bachelor's degree.\n\nWho can apply\nFinal-year school students in any subject with an offer, or a pending application, from an accredited university.\n\nWhat to send\nYour latest transcript, one reference from a teacher, and 600 words on something you taught yourself.",
    days: { deadline: 2 },
    links: ['Apply', 'Eligibility guide', 'Questions and answers'],
    saved: true,
  },
  {
    title: 'Software Engineering Intern',
    category: 'internship',
    organizer: 'Kestrel Maps',
    description:
      'Twelve paid weeks on the team that plans walking and cycling routes. You ship to production in your first fortnight, then own one project with a mentor beside you.\n\nWe look for second- or third-year students who are comfortable in any one programming language. There is one take-home exercise of about two hours, and one interview.\n\nLisbon or remote within Europe. €2,400 a month.',
    days: { deadline: 5, start: 145, end: 229 },
    links: ['Apply', 'Meet the team'],
    saved: true,
  },
  {
    title: 'Open Mathematics Olympiad',
    category: 'olympiad',
    organizer: 'Lemma Society',
    description:
      "Six proof problems in four and a half hours, for school students aged 14 to 19. The first round is sat at your own school or online, and the best 120 go on to a residential final.\n\nEntry is free. Papers are set in English, Spanish, Russian and Kazakh, and every script comes back with a marker's comments.",
    days: { deadline: 3, start: 24, end: 24 },
    links: ['Register', 'Past papers', 'Rules'],
    saved: true,
  },
  {
    title: 'Machine Learning from Scratch',
    category: 'course',
    organizer: 'Brightwater Open University',
    description:
      'Build regression, decision trees and a small neural network with nothing but Python and NumPy. Eight weeks, online, with two live evening classes a week and feedback on every assignment.\n\nYou need school algebra and some programming. The course is free, and places are limited to 200 so that everyone has a tutor.',
    days: { deadline: 7, start: 14, end: 70 },
    links: ['Enrol', 'Syllabus'],
    saved: true,
  },
  {
    title: 'Student Research Micro-Grants',
    category: 'grant',
    organizer: 'Curiosity Fund',
    description:
      'Up to €1,500 for equipment, travel or participant fees in a research project that you lead. Open to school and university students in every field.\n\nThe application is two pages: the question, the method and a budget. You hear back within three weeks, and every applicant gets written feedback.',
    days: { deadline: 10 },
    links: ['Apply', 'Budget template'],
    saved: true,
  },
  {
    title: 'Study Abroad Fair',
    category: 'event',
    organizer: 'Northbound Exchange',
    description:
      'Meet admissions staff from 60 universities in one afternoon, with short talks on visas, housing and funding every half hour. Bring your transcript for a free ten-minute review.\n\nEntry is free with a ticket. Parents are welcome.',
    days: { deadline: 11, start: 13, end: 13 },
    links: ['Get a ticket', 'Exhibitors'],
  },
  {
    title: "Women in Engineering Master's Award",
    category: 'scholarship',
    organizer: 'Halden Institute of Technology',
    description:
      "Covers fees and housing for a two-year master's degree in civil, electrical or mechanical engineering. Each scholar is paired with a working engineer and spends one term in industry.\n\nYou need a bachelor's degree in engineering, physics or mathematics by the time the programme starts.",
    days: { deadline: 12, start: 230 },
    links: ['Apply', 'Programmes'],
  },
  {
    title: 'Marine Biology Field Assistant',
    category: 'internship',
    organizer: 'Skerry Point Research Station',
    description:
      "Spend eight weeks tagging seabirds, surveying kelp and running the station's water lab. Room, board and a weekly stipend are included.\n\nYou should be a confident swimmer and happy in a small boat. No field experience is needed.",
    days: { deadline: 13, start: 120, end: 176 },
    links: ['Apply', 'Life at the station'],
  },
  {
    title: 'Junior Informatics Cup',
    category: 'olympiad',
    organizer: 'Bitwise Schools Network',
    description:
      'An online programming contest for students under 17. Solve five problems in three hours in C++, Python or Java. A practice round the week before lets you try the judge.',
    days: { deadline: 9, start: 16, end: 16 },
    links: ['Register', 'Practice problems'],
  },
  {
    title: 'Writing a Strong Personal Statement',
    category: 'course',
    organizer: 'Next Step Advising',
    description:
      'Four short workshops that take you from a blank page to a finished essay. Former admissions officers read two of your drafts and tell you what they would have thought.',
    days: { deadline: 0, start: 4, end: 25 },
    links: ['Enrol'],
  },
  {
    title: 'Conference Travel Grant',
    category: 'grant',
    organizer: 'Early Career Science Network',
    description:
      "Covers registration, travel and three nights' lodging for doctoral students who are presenting their work abroad for the first time. Attach your acceptance letter.",
    days: { deadline: 6 },
    links: ['Apply'],
  },
  {
    title: 'Hack for Health Weekend',
    category: 'event',
    organizer: 'Tern Health',
    description:
      'Forty-eight hours to build something that a nurse asked for. Come with a team or find one on Friday night. Beginners get their own track and mentors; meals and a quiet room are provided.',
    days: { deadline: 14, start: 22, end: 24 },
    links: ['Register', 'Schedule', 'Code of conduct'],
  },
  {
    title: 'Beca Puentes para Estudios de Posgrado',
    category: 'scholarship',
    organizer: 'Fundación Puentes del Sur',
    description:
      'A postgraduate scholarship for graduates of Latin American universities who plan to study public health, education or water management abroad. It pays tuition, flights and a monthly stipend.\n\nApply in Spanish, Portuguese or English. Scholars agree to work in the region for two years afterwards.',
    days: { deadline: 27 },
    links: ['Convocatoria', 'Apply'],
  },
  {
    title: 'Software Engineering Intern',
    category: 'internship',
    organizer: 'Tern Health',
    description:
      'Help build the scheduling tools that 300 clinics use each day. Interns join a product team of five, take part in code review from the first week, and present their work to nurses who use it.\n\nPaid, hybrid, in Warsaw. Visa support is available.',
    days: { deadline: 21, start: 160, end: 244 },
    links: ['Apply'],
  },
  {
    title: 'Олимпиада по физике «Импульс»',
    category: 'olympiad',
    organizer: 'Лицей «Вектор»',
    description:
      'Открытая олимпиада для учеников 9–11 классов: теоретический тур онлайн и экспериментальный финал. Участие бесплатное, победители получают место в летней школе.\n\nAn open physics olympiad for grades 9 to 11, held in Russian.',
    days: { deadline: 17, start: 38, end: 39 },
    links: ['Регистрация'],
  },
  {
    title: 'Summer School in Climate Science',
    category: 'course',
    organizer: 'Fjordline Polar Centre',
    description:
      'Two weeks of lectures, modelling labs and a glacier field day for undergraduates in any science. Fees and lodging are covered, and ten travel grants are available.',
    days: { deadline: 40, start: 170, end: 183 },
    links: ['Apply', 'Programme'],
  },
  {
    title: 'Green Campus Project Fund',
    category: 'grant',
    organizer: 'Rootstock Initiative',
    description:
      'Between €2,000 and €10,000 for student teams with a plan to cut waste, water or energy use where they study. You need one member of staff as a sponsor and a way to measure the result.',
    days: { deadline: 19, start: 50, end: 320 },
    links: ['Apply', 'Projects we funded'],
  },
  {
    title: 'Young Researchers Conference',
    category: 'event',
    organizer: 'Early Career Science Network',
    description:
      "Give your first talk or poster to a friendly audience. Abstracts of up to 300 words are welcome from undergraduates and master's students in any discipline.",
    days: { deadline: 29, start: 84, end: 86 },
    links: ['Submit an abstract', 'Venue'],
  },
  {
    title: 'Semester Abroad Bursary',
    category: 'scholarship',
    organizer: 'Northbound Exchange',
    description:
      'Up to €3,500 towards rent and travel for undergraduates who already have an exchange place. Awards are based on financial need alone, and the form takes about twenty minutes.',
    days: { deadline: 45 },
    links: ['Apply'],
  },
  {
    title: 'Data Journalism Traineeship',
    category: 'internship',
    organizer: 'The Harbour Ledger',
    description:
      'Six months in a regional newsroom, turning public records into stories. You learn scraping, spreadsheets and freedom-of-information requests, and publish under your own name.\n\nSend two pieces of writing and one idea for a story.',
    days: { deadline: 33, start: 75, end: 255 },
    links: ['How to apply'],
  },
  {
    title: 'Linguistics Puzzle Olympiad',
    category: 'olympiad',
    organizer: 'Rosetta Circle',
    description:
      'Work out the grammar of languages you have never seen, from a handful of examples. No knowledge of linguistics is expected: only logic and patience. Enter alone or in a team of up to four.',
    days: { deadline: 30, start: 52, end: 52 },
    links: ['Register', 'Sample puzzles'],
  },
  {
    title: 'Academic English for Researchers',
    category: 'course',
    organizer: 'Lantern Language School',
    description:
      'Learn to write abstracts, answer reviewers and give a ten-minute talk. Groups of eight meet online once a week. Suitable from level B2.',
    days: { deadline: 24, start: 31, end: 101 },
    links: ['Enrol', 'Level test'],
  },
  {
    title: 'Open Source Summer Stipend',
    category: 'grant',
    organizer: 'Commons Code Collective',
    description:
      'Three months of funding to work on an open source project of your choice, with one of its maintainers as mentor. First-time contributors are especially welcome.',
    days: { deadline: 36, start: 140, end: 232 },
    links: ['Apply', 'Project ideas'],
  },
  {
    title: '青年科学家夏令营 Young Scientists Camp',
    category: 'event',
    organizer: 'Qinling Science Academy',
    description:
      'A week of laboratory visits, lectures and team projects in Xi’an for second- and third-year undergraduates. Sessions run in Mandarin and English, and lodging is provided.',
    days: { deadline: 61, start: 180, end: 186 },
    links: ['报名 Apply'],
  },
  {
    title: 'Rural Teachers Scholarship',
    category: 'scholarship',
    organizer: 'Open Field Trust',
    description:
      'Pays for a one-year teaching qualification, with a laptop and a book allowance, for graduates who will then teach science or mathematics in a rural school for three years.',
    days: { deadline: 68, start: 240 },
    links: ['Apply', 'Partner schools'],
  },
  {
    title: 'Product Design Intern, Accessibility',
    category: 'internship',
    organizer: 'Plainsight Studio',
    description:
      'Work with blind and low-vision testers to redesign a banking app. We review portfolios as they arrive and close the role once it is filled. Coursework counts as a portfolio.',
    days: { start: 60, end: 150 },
    rolling: true,
    links: ['Apply'],
  },
  {
    title: 'Astronomy and Astrophysics Challenge',
    category: 'olympiad',
    organizer: 'Clear Skies Observatory',
    description:
      'Theory, data analysis and a night of observation at a mountain observatory. The qualifying paper is online; finalists have travel and lodging paid.',
    days: { deadline: 56, start: 100, end: 103 },
    links: ['Register', 'Syllabus'],
  },
  {
    title: 'C++ for Competitive Programming',
    category: 'course',
    organizer: 'Bitwise Schools Network',
    description:
      'Sixty graded problems with video walk-throughs, from sorting to segment trees. Study at your own pace, and bring questions to the Saturday clinic.',
    days: {},
    rolling: true,
    links: ['Start learning'],
  },
  {
    title:
      'Documentary Seed Grant for Film-makers under 25 Telling Stories from Their Own Communities',
    category: 'grant',
    organizer: 'Small Window Films',
    description:
      '€4,000, a camera kit on loan and six sessions with an editor, to make a documentary of up to fifteen minutes. Send a one-page treatment and anything you have filmed, even on a phone.',
    days: { deadline: 52 },
    links: ['Apply', 'Watch past films'],
  },
  {
    title: 'Careers in Space: An Evening with Mission Engineers',
    category: 'event',
    organizer: 'Clear Skies Observatory',
    description:
      'Three engineers describe how they got from school to mission control, then take your questions. Streamed live with captions. No registration is needed.',
    days: { start: 8, end: 8 },
    links: ['Watch live'],
    saved: true,
  },
  {
    title: 'Young Musicians Conservatory Fund',
    category: 'scholarship',
    organizer: 'Marlowe Arts Council',
    description:
      'Tuition support and an instrument loan for players aged 16 to 22. Send two contrasting pieces, recorded in one take. Finalists audition in person, with travel paid.',
    days: { deadline: -20 },
    links: ['Audition rules'],
    saved: true,
  },
  {
    title: 'Robotics Lab Summer Placement',
    category: 'internship',
    organizer: 'Vantor Automation',
    description:
      'Ten weeks programming warehouse robots in C++ and Python, in a lab with twelve test vehicles. Open to undergraduates in mechatronics or computer science.',
    days: { deadline: 18, start: 150, end: 220 },
    links: ['Details'],
    status: 'archived',
    saved: true,
  },
  {
    title: 'Chemická olympiáda Karpaty',
    category: 'olympiad',
    organizer: 'Carpathian Chemistry Union',
    description:
      'A team competition in practical chemistry for secondary schools. Each team of three identifies unknown samples and defends its method before a jury, in Slovak, Czech or English.',
    days: { deadline: -4, start: 40, end: 42 },
    links: ['Rules'],
    saved: true,
  },
  {
    title: 'Personal Finance for Students',
    category: 'course',
    organizer: 'Common Cents Project',
    description:
      'Five one-hour lessons on budgets, loans, tax and your first payslip. Free, online, and with nothing to sell you.',
    days: { start: 10, end: 38 },
    links: ['Enrol'],
  },
  {
    title: 'Community Library Innovation Grant',
    category: 'grant',
    organizer: 'Reading Rooms Trust',
    description:
      'Small grants for young people who want to start a club, a course or a repair café in their local library.',
    days: { deadline: -9 },
    links: ['Guidelines'],
  },
  {
    title: 'ملتقى رواد الأعمال الشباب',
    category: 'event',
    organizer: 'مؤسسة أفق',
    description:
      'يومان من ورش العمل واللقاءات مع مؤسسي الشركات الناشئة، للطلاب والخريجين الجدد. الدخول مجاني.\n\nTwo days of workshops with start-up founders, for students and new graduates, held in Arabic.',
    days: { start: 47, end: 48 },
    links: ['التسجيل'],
  },
  {
    title: 'Museum Collections Intern',
    category: 'internship',
    organizer: 'City Museum of Science',
    description: '',
    days: {},
    links: ['Details'],
    status: 'draft',
  },
  {
    title: 'Introduction to Public Policy',
    category: 'course',
    organizer: 'Civic Futures College',
    description:
      'How an idea becomes a law, told through six real cases. Participants write a two-page policy brief and defend it before a panel.',
    days: {},
    links: [],
    status: 'draft',
  },
  {
    title: 'CV Clinic with Recruiters',
    category: 'event',
    organizer: 'Next Step Advising',
    description:
      'Drop in for a fifteen-minute review of your CV by someone who reads hundreds a week. Bring a printed copy.',
    days: { start: -3, end: -2 },
    links: ['Find us'],
  },
  {
    title: 'Graduate School Open Day',
    category: 'event',
    organizer: 'Halden Institute of Technology',
    description:
      'Tour the labs, meet supervisors and ask current doctoral students what the work is really like. The morning talks are also streamed.',
    days: { start: 34, end: 34 },
    links: ['Programme'],
  },
];
