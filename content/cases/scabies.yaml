format: 1
id: megan-aziz
title: Itchy skin
specialty: Dermatology
difficulty: 1
presentation: rash
hintPool: 3
patient: {name: Megan Aziz, age: 21, sex: female, manner: chatty}
setting: GP surgery, 09:30
briefing: A university student who has come about her skin. She talks quickly and rubs at her sleeves as she sits down.
vitals: {heartRate: 74, bloodPressure: 114/70, respiratoryRate: 14, oxygenSaturation: 99, temperature: 36.8}

topics:
  tracks:
    name: Marks on the skin
    examples: [Have you seen any burrows or tracks?, Are there any little lines on your skin?, Have you noticed any tracks under the skin?]

symptoms:
  itch:
    answer: Oh my God, I'm so itchy! I could tear my skin off. | I'm itching like mad.
    onset: About three weeks ago, right in the middle of my deadlines. | Three weeks now.
    onset-speed: It sort of built up over a week. | Gradually, over several days.
    trigger: I've racked my brains and I can't think of anything I did differently that week. | Nothing that I can pin it on.
    site: It's worst between my fingers and on my wrists, then my armpits and round my waist. Never my face. | Between my fingers, wrists, armpits and waist.
    radiation: It started on my hands and now it's pretty much neck to knees. | It's spread from my hands to my body.
    character: A crawly, maddening itch that scratching doesn't fix. | Crawly and relentless.
    severity: Honestly, nine out of ten. I've made myself bleed. | About a nine.
    timing: It's there all day, but it's so much worse at night. | Far worse at night.
    progression: Worse every week, and covering more of me. | It keeps getting worse.
    aggravating: Getting warm. It's worse at night under the duvet, and after a hot shower. | Warmth, so it's worse at night.
    relieving: A cold flannel, for about five minutes. | Only cooling it down.
    treatments-tried: I've tried E45, hydrocortisone and cetirizine. None of them touched it. | Moisturiser, hydrocortisone and cetirizine, all useless.
    previous-episodes: Never! I've always had really good skin. | No, never before.
  rash:
    answer: I've got loads of little red bumps, and scabs where I've been scratching. | Small red spots, all scratched.
    onset: They came up a few days after the itch, so nearly three weeks. | Just under three weeks.
    site: Between my fingers, inside my wrists, round my belly button and round my nipples. | Between my fingers, and on my wrists, tummy and chest.
    character: Tiny bumps, and some funny wiggly grey lines, like pencil marks. | Bumps and little wiggly lines.
    progression: There are more every few days. | It's spreading.
  sleep:
    answer: I'm barely sleeping, because the itch is so much worse at night. | It's worse at night, so I lie awake.
    onset: The last two weeks. | A fortnight.
  fatigue:
    answer: I'm shattered, but only from lack of sleep. | Just tired from broken sleep.
    onset: A couple of weeks. | Two weeks or so.
  concentration:
    answer: I can't concentrate in lectures for scratching. | The itch is really distracting.
    onset: This past fortnight. | About two weeks.
answers:
  complaint: I can't stop itching, and now I've come out in spots. It's driving me up the wall! | I'm itchy all over and I've got a rash.
  tell-more: I kept thinking it'd settle, and it just hasn't. My mum made me book. | It's just constant scratching, I'm so over it.
  ideas: I thought maybe stress, or an allergy? The internet said about forty things. | Stress or an allergy, maybe.
  concerns: That people will think I'm dirty. I shower every day! | That it looks like I don't wash.
  expectations: Anything that stops the itch, please. | I just want it to stop.
  impact: I dozed off in a seminar, and I hide my hands at work. | It's wrecking uni and my shifts.
  fever: No temperature, I feel totally fine otherwise. | No fever at all.
  night-sweats: No, I don't get night sweats. | Nothing like that in bed.
  sweating: I have not been sweaty at all. | No unusual sweating.
  weight-change: My weight's exactly the same. | No change in weight.
  jaundice: No, I've not gone yellow. | My colour's normal.
  lumps: No swollen glands that I can feel. | No lumps in my neck or anywhere.
  breast: No breast lumps, just itchy spots on the skin there. | Only spots on the skin of my breasts.
  genital-symptoms: No discharge or sores. My bum and the tops of my thighs itch like the rest of me. | Nothing down there apart from itchy thighs.
  hair-nails: My nails and hair are normal, and my scalp's the one bit that's fine. | No change in hair or nails.
  bites: I did check the mattress for bedbugs, and found nothing. | I haven't seen anything biting me.
  new-products: No, same washing powder and shower gel for years. | I've used the same washing powder forever.
  stress: A bit of essay stress, but nothing major. | Just normal deadlines.
  sick-contacts: Actually, my boyfriend's been scratching too, for about two months. And one of my housemates just started. | My boyfriend's scratching too, and now a housemate.
  atopy: I've never had eczema or hay fever. | No eczema, ever.
  medical-history: I've no medical problems at all. | I'm really healthy.
  surgery: I had my wisdom teeth out, if that counts. | Only wisdom teeth.
  medication: I don't take any tablets regularly. I've just got the implant in my arm. | Nothing but my implant.
  supplements: I've bought cetirizine, E45 and hydrocortisone cream for this. | Just things from Boots for the itch.
  steroids: Only a little tube of hydrocortisone. My immune system's fine. | No steroid tablets, just the cream.
  allergies: No allergies that I know of. | I'm not allergic to anything.
  contraception: I've had the implant for two years. | I'm on the implant.
  last-period: My last period was about five weeks ago, which is normal for me on the implant. | Five weeks or so.
  periods: My periods are light and random on the implant. | Light and irregular.
  pregnancy: I'm not pregnant, and the implant's in date. | No, not pregnant.
  obstetric-history: I've never been pregnant. | No pregnancies.
  sexual-history: Just my boyfriend, for four months. We don't use condoms, and I stay at his a lot. | One partner, for four months.
  sti-history: I had a clear STI check last year, before I met him. | Never had one.
  family-history: No skin problems in my family. Nan's got diabetes. | Only Nan's diabetes.
  smoking: I don't smoke. | Never smoked.
  alcohol: I have four or five drinks on a night out, once a week. | A few drinks once a week.
  recreational-drugs: No drugs, I'm too much of a wimp. | I don't take drugs.
  diet: I live on pasta and stir-fries. | Student food, but I do eat veg.
  occupation: I'm a third-year geography student, and I do café shifts. | Student and part-time barista.
  living-situation: I'm in a shared house with four other students. We're always in each other's rooms and clothes. | A shared house, five of us.
  support: My friends are great, and I ring Mum daily. | Friends and my mum.
  animals: We've no pets, the landlord won't have it. | No animals.
  travel: I've not been abroad since last summer. | No recent trips.
  immunisation: I had all my jabs, including the one for freshers. | Fully vaccinated.
  driving: I don't drive, I cycle. | No licence yet.
  tracks: There are some funny wiggly grey lines, like pencil marks! | Little wiggly lines, yes.
  vaginal-bleeding: I get the odd bit of spotting, but I always have on the implant. | Only random spotting, from the implant.
findings:
  nocturnal:
    label: Itch is much worse at night
    weight: 3
    topics: [itch.timing, itch.aggravating, sleep]
    tells: [worse at night]
    why: Intense itch in a warm bed is the hallmark symptom.
    question: Is the itch worse at any time of day?
    nudge: Ask how the itch varies round the clock.
    direction: The daily pattern of an itch helps to sort its causes.
  webs:
    label: Finger webs, wrists and trunk affected
    weight: 3
    topics: [itch.site, rash.site]
    tells: [between my fingers]
    why: Mites favour thin, warm skin, and spare the head in adults.
    question: Where exactly is the itch?
    nudge: Pin down which parts of her are worst.
    direction: Each itchy rash has its favourite sites.
  lines:
    label: Fine wavy lines on the skin
    weight: 2
    topics: [rash.character, tracks]
    tells: [wiggly]
    why: These are burrows, which no other common rash produces.
    question: What does the rash look like?
    nudge: Ask her to describe the rash closely.
    direction: She may have spotted a detail that scratching will soon destroy.
  contacts:
    label: Boyfriend and a housemate also itch
    weight: 3
    topics: [sick-contacts]
    tells: [scratching too]
    why: Itch in close contacts, weeks apart, shows spread by skin contact.
    question: Has anyone around you had anything similar?
    nudge: Ask about the health of the people close to her.
    direction: Whether she is the only one divides the causes in two.
  household:
    label: Shares a house
    weight: 1
    topics: [living-situation, sick-contacts]
    tells: [shared house, housemates]
    why: Everyone in the household needs treating on the same day.
    question: Who do you live with?
    nudge: Find out about her home set-up.
    direction: Her living arrangements may shape the plan.
  no-eczema:
    label: No history of eczema
    weight: 1
    topics: [atopy]
    tells: [eczema]
    why: Atopic eczema seldom appears for the first time in an adult with no atopy.
    question: Have you ever had eczema or hay fever?
    nudge: Check for an allergic tendency in the past.
    direction: The commonest itchy rash usually has a long back story.
  no-products:
    label: No new soaps or detergents
    weight: 1
    topics: [new-products]
    tells: [washing powder]
    why: It makes contact dermatitis less likely.
    question: Have you used any new soaps or products?
    nudge: Ask what she puts on her skin and clothes.
    direction: Something that touches the skin is an easy cause to remove.
examination:
  general:
    finding: Tired but well. No pallor, jaundice or wasting.
    required: Widespread itch can be the first sign of liver or blood disease.
    nudge: Take a general look for signs of illness beneath the skin.
  skin:
    finding: Excoriated papules on the wrists, axillary folds, areolae, waist and buttocks. Several grey, wavy tracks 5 mm long in the finger webs, each ending in a tiny vesicle. Face and scalp spared. No thick crusting, pus or plaques. Nails normal.
    required: Finding a burrow makes the diagnosis, and crusting or infection would change treatment.
    nudge: Inspect her skin in a good light, hands included.
  breast: {finding: With a chaperone. Scratched papules around both areolae. No lump or discharge.}
values: {eosinophils: 0.6}
tests:
  dermoscopy: {reasonable: "The diagnosis is clinical, but a magnified look can confirm it.", report: "A small dark triangle lies at the leading end of a fine, wavy, scaly track."}
  skin-scrapings: {reasonable: Microscopy can confirm the cause., report: One eight-legged mite and several oval eggs. No fungi.}
  skin-biopsy: {inappropriate: It is invasive and adds nothing to a close look., report: "An eosinophil-rich dermal infiltrate, with mite parts in the stratum corneum."}
  specific-ige: {inappropriate: Allergy tests do not explain an itch that is spreading between people.}
reasonableTests: [sti-screen, syphilis-serology, ferritin, wound-swab, b12-folate, iron-studies]
diagnosis:
  title: Scabies
  code: B86
  synonyms: [Sarcoptes scabiei, scabies infestation, classical scabies, scabetic infestation]
  giveaways: [mite, infestation, permethrin]
  for:
    finding.nocturnal: Severe night-time itch
    finding.contacts: Itchy contacts
    exam.skin: Burrows in the finger webs
rivals:
  - title: Atopic eczema
    for: {finding.nocturnal: Itch that disturbs sleep}
    against: {finding.no-eczema: No atopy, finding.contacts: Others are affected}
  - title: Contact dermatitis
    for: {finding.webs: Began on the hands}
    against: {finding.no-products: No new products, finding.lines: Burrows}
  - title: Bedbug bites
    for: {finding.household: Shared housing}
    against: {finding.webs: Covered skin and finger webs, answer.bites: None found}
management:
  actions:
    scabicide: {label: Apply permethrin 5% to the whole body, weight: 3, wordings: [permethrin, malathion, ivermectin, scabicide, Lyclear]}
    repeat: {label: Repeat the treatment after a week, weight: 2, wordings: [repeat in 7 days, repeat after a week, second application, two applications, a week apart, reapply]}
    contacts: {label: Treat household and sexual contacts on the same day, weight: 3, wordings: [treat contacts, treat household, treat housemates, treat boyfriend, treat partner, close contacts]}
    laundry: {label: Hot-wash or bag bedding and clothes, weight: 2, wordings: [wash bedding, hot wash, wash clothes, launder, 60 degrees]}
    itch: {label: Relieve the itch and warn that it may last a month, weight: 1, wordings: [crotamiton, antihistamine, chlorphenamine, itch may persist, emollient, hydrocortisone cream]}
    sexual-health: {label: Offer a sexual health screen, weight: 1, wordings: [STI screen, sexual health, GUM clinic, chlamydia test]}
  harmful:
    steroids: {label: Giving oral or very potent steroids, penalty: 2, why: They mask the itch while the mites multiply., wordings: [prednisolone, oral steroids, clobetasol, Dermovate]}
  modelPlan: Permethrin 5% cream to the whole body, washed off after 8 to 12 hours, with a second application a week later. Treat household contacts and her boyfriend on the same day. Hot wash bedding, towels and clothes. Crotamiton and a night-time antihistamine, explaining that itch may persist for four weeks. Offer an STI screen.
hints:
  thinking:
    - {needs: [], leadsTo: finding.webs, text: "Itch with a rash is usually a skin problem, and the sites it picks are the best first clue."}
    - {needs: [finding.webs], leadsTo: finding.contacts, text: "Those sites could be a reaction or something she has caught. Ask whether she is the only one."}
    - {needs: [finding.contacts], leadsTo: exam.skin, text: Allergies do not pass between people. Search her skin for a lesion that scratching did not make.}
  historyDone: Three people in close touch began to itch weeks apart. Think what spreads that slowly and favours the hands.
  examinationDone: Most of what you see is scratching. Ask yourself what would leave a short, winding track.
  investigationsDone: No test is needed when the story and the skin agree. Magnification would only confirm what a close look shows.
teaching: Severe itch that is worse at night, in someone whose contacts also itch, is scabies until shown otherwise. Look for burrows in the finger webs and on the wrists. Treatment fails when contacts are missed or the second application is forgotten, and itch can outlast a cure by a month.
