format: 1
id: felix-cartwright
title: My eyes look yellow
specialty: Gastroenterology
difficulty: 2
presentation: jaundice
hintPool: 4

patient: {name: Felix Cartwright, age: 29, sex: male, manner: chatty}
setting: Same-day emergency care unit, 11:30
briefing: Sent by a pharmacist who noticed the colour of his eyes. He has been photographing them in the waiting room.
vitals: {heartRate: 78, bloodPressure: 118/72, respiratoryRate: 14, oxygenSaturation: 99, temperature: 37.3}

topics:
  drinking-water:
    name: Drinking water abroad
    examples: [Did you drink the local water?, Did you drink tap water or bottled water?, Was the water you drank safe?]

symptoms:
  jaundice:
    answer: My eyes are properly yellow. I look like a cartoon. | Yellow eyes, and a bit on my face.
    onset: Two days ago. I thought it was the bathroom light. | A couple of days.
    onset-speed: Over a day or so. | Fairly quickly.
    trigger: I'd had what I thought was flu the week before, and this came as that lifted. | It followed what I thought was flu.
    site: Eyes mainly, and my chest a bit. | Mostly the eyes.
    character: Sort of highlighter yellow. | Quite a bright yellow.
    severity: Bad enough that a stranger told me to see a doctor. | People notice.
    timing: It's there all the time. | Constant.
    progression: A bit yellower today, though oddly I feel better in myself. | Slightly stronger.
    aggravating: Nothing changes it. | Nothing I've noticed.
    relieving: Nothing. Eye drops were a waste of a fiver. | Nothing helps.
    treatments-tried: Just eye drops for this. I had six paracetamol in total last week, and nothing herbal. | Eye drops, and six paracetamol last week.
    previous-episodes: Never, not even when I've been ill or skipped meals. | First time ever.
  fever:
    answer: I was hot and achy last week, with what I thought was flu. That's gone now. | Last week, with what I thought was flu.
    onset: Nine days ago, for about five days. | It began nine days back.
    severity: About 38. No big shivers. | Only around 38.
  fatigue:
    answer: I've been flattened, ever since what I thought was flu last week. | Shattered, since what I thought was flu.
    onset: Nine days. | Over a week.
  appetite:
    answer: I've gone right off food, and I can't stand the smell of frying. Or cigarettes, weirdly. | I'm right off food.
    onset: About a week. | A week or so.
  nausea-vomiting:
    answer: I've felt queasy, and I was sick twice last week. Not since. | Queasy, but no longer vomiting.
    onset: About a week ago. | Last week.
  urine-appearance:
    answer: My wee's like strong tea, however much I drink. | It looks like strong tea.
    onset: Four days, so before the eyes. | About four days.
  urinary:
    answer: It all works fine, it's just the colour of strong tea. | Normal, but like strong tea.
    onset: Four days. | Since the weekend.
  abdominal-pain:
    answer: Not real pain. Just a mild, bruised feeling on the right, up top. | Only a mild, bruised feeling.
    onset: Five days or so. | Most of a week.
    severity: Two out of ten. | Barely a two.
    timing: It's just there, with no spasms. | Steady and slight.
  stool-appearance:
    answer: My poo's a bit lighter than usual, now you ask. | Slightly pale.
    onset: Two or three days. | A few days.
  muscle-aches:
    answer: I ached all over last week, with what I thought was flu. | Only with what I thought was flu.
    onset: Nine days ago. It's gone now. | Last week.

answers:
  complaint: So, my eyes have gone yellow. I only went in for eye drops and the pharmacist went very serious. | It's my eyes. They're yellow!
  tell-more: I've got photos, if you want to see the progression. My housemates find it hilarious. | It's just so strange to look at.
  exercise: I cycle everywhere, and go bouldering when I'm not yellow. | Cycling and climbing.
  ideas: The internet says liver, which seems unfair at 29. | Something liver-ish.
  concerns: That I've wrecked my liver for good. | Permanent damage.
  expectations: A blood test, and to be told I can work on Friday. | To get back to normal quickly.
  impact: I've missed a week of shifts, and I don't get sick pay. | It's costing me money.
  recent-illness: I had what I thought was flu last week. Hot, achy and sick, but no cough. | Just what I thought was flu.
  travel: I went backpacking in Morocco for three weeks, and got back a month ago. | Morocco, a month ago.
  recent-food: Nothing dodgy here. In Morocco last month I lived on street stalls, salads and tap water. | Lots of street stalls in Morocco.
  immunisation: I had my childhood ones. I've never had any travel jabs. I always mean to. | No travel jabs, ever.
  occupation: I'm a chef in a café. Sandwiches and salads, mostly. | I work as a chef.
  sick-contacts: Nobody at home or work is ill, so far. | No one that I know of.
  alcohol: Four or five pints a week, and none since this started. | About five pints a week.
  recreational-drugs: The odd joint at a festival. I've never injected or snorted anything. | I've never injected.
  blood-exposure: No tattoos, piercings or transfusions. I'm terrified of needles. | Nothing with needles.
  sexual-history: One girlfriend, for two years, and nobody else. Only ever women. | Just my girlfriend.
  sti-history: We both tested clear when we got together. | Never had one.
  supplements: I had six paracetamol in total last week. No herbal stuff or gym powders. | Six paracetamol in total.
  medication: I'm not on any medicines. | Nothing at all.
  antibiotics: No antibiotics. | None for years.
  self-harm: No, nothing like that, and I've never taken too many tablets. | Never.
  confusion: No, I'm sharp as ever. Well, as sharp as I get. | I'm sharp as ever.
  bruising: No bruising or bleeding. | Nothing like that.
  bowel-habit: My bowels are regular. It's just a shade lighter. | Regular, if a bit pale.
  fluid-intake: I'm drinking loads, and it's staying down. | Two or three litres a day.
  weight-change: I've maybe lost a kilo this week. | A kilo at most.
  itch: I'm very slightly itchy. | A tiny bit.
  smell-taste: I can smell fine. Cooking smells just turn my stomach. | Smells make me queasy.
  sore-throat: No sore throat. | My throat's been fine.
  cough: No cough at all. | None.
  bites: I don't remember being bitten. | No bites.
  exposures: No rivers, canals or chemicals. | Nothing like that.
  sleep: I'm sleeping ten hours a night, at the normal times. | More than usual.
  medical-history: Nothing. I'm boringly healthy. | No conditions.
  surgery: No operations. | None.
  allergies: No allergies. | None at all.
  family-history: No liver or blood problems in the family. | Everyone's fine.
  smoking: I smoke about five roll-ups a day, but I can't face them now. | Five a day, normally.
  living-situation: I share a house with my girlfriend and two friends. One bathroom. | Four of us share a house.
  support: My girlfriend's around, and she's being a saint. | I've people at home.
  diet: I eat everything, normally. | Anything and everything.
  driving: I don't drive. I cycle. | No licence.
  drinking-water: In Morocco last month I drank the tap water, and lived off street stalls. I know, I know. | Tap water and street stalls, all over Morocco.
  previous-care: Only the pharmacist, who sent me straight here. No tests yet. | Just the pharmacist.

findings:
  prodrome:
    label: A flu-like week before the jaundice
    weight: 2
    topics: [recent-illness, fever, fatigue, muscle-aches, jaundice.trigger]
    tells: [thought was flu]
    why: A prodrome that eases as the jaundice appears is typical of viral hepatitis.
    question: Have you had any recent illnesses?
    nudge: Ask how he was in the week before the colour came.
    direction: What came first is often the best clue to the cause.
  travel:
    label: In North Africa a month ago
    weight: 3
    topics: [travel, recent-food, drinking-water]
    tells: [Morocco]
    why: The virus is endemic there, and incubates for two to six weeks.
    question: Have you been abroad recently?
    nudge: Ask where he has been in the past two months.
    direction: Some illnesses take weeks to show themselves.
  food:
    label: Street food and tap water
    weight: 2
    topics: [recent-food, drinking-water]
    tells: [street stalls]
    why: Spread is faecal-oral, through food and water.
    question: Have you eaten anything that might have been unsafe?
    nudge: Ask about risky food and drink.
    direction: The route by which something got in narrows down what it is.
  unvaccinated:
    label: Never had travel vaccines
    weight: 2
    topics: [immunisation]
    tells: [travel jabs]
    why: The vaccine is highly effective and is not in the routine UK schedule.
    question: Which vaccinations have you had?
    nudge: Check what he has been immunised against.
    direction: Protection would take some causes off your list.
  chef:
    label: Handles food for a living
    weight: 2
    topics: [occupation]
    tells: [chef]
    why: He could start an outbreak, and must stay off work.
    question: What do you do for work?
    nudge: Ask what his job is.
    direction: His work may matter to people other than him.
  no-needles:
    label: Has never injected drugs
    weight: 1
    topics: [recreational-drugs]
    tells: [injected]
    why: It makes the blood-borne viruses less likely.
    question: Have you ever used recreational drugs?
    nudge: Ask about drug use.
    direction: Some causes of jaundice travel in blood.
  paracetamol:
    label: Very little paracetamol, and no supplements
    weight: 1
    topics: [supplements, jaundice.treatments-tried]
    tells: [six paracetamol]
    why: Drugs are the other common cause of an ALT in the thousands.
    question: Have you taken anything over the counter?
    nudge: Find out exactly what he has bought and taken.
    direction: Everyday remedies can injure the liver.
  lucid:
    label: No confusion
    weight: 1
    topics: [confusion]
    tells: [sharp]
    why: Encephalopathy would mean acute liver failure.
    question: Have you been confused or drowsy?
    nudge: Ask whether his mind has been clear.
    direction: It helps to decide whether he can go home.

examination:
  abdominal:
    finding: A smooth, mildly tender liver edge 3 cm below the ribs. Murphy's sign negative. No splenomegaly or ascites.
    required: A tender, smooth liver suggests acute inflammation.
    nudge: Feel for his liver and spleen.
  general:
    finding: Jaundiced but well and hydrated. No flap, spider naevi, bruising or needle marks.
    required: It looks for liver failure and chronic disease.
    nudge: Look at his skin and have him hold out his hands.
  eyes: {finding: Yellow sclerae. No redness or corneal rings. Fundi normal.}
  skin: {finding: "Mild jaundice. No rash, tattoos or bruises."}

values: {bilirubin: 96, alt: 1840, ast: 1260, alp: 178, albumin: 40, inr: 1.1, crp: 11, white-cells: 5.6, lymphocytes: 2.8, neutrophils: 2.3, ferritin: 980, igm: 3.4, ldh: 410, bile-acids: 74}

tests:
  lft:
    essential: An ALT in the thousands with a modest alkaline phosphatase shows hepatocellular injury.
    nudge: See whether the blood points to the liver's cells or to its ducts.
  coagulation:
    essential: The INR, and not the ALT, shows whether the liver is failing.
    nudge: Test what his liver is still able to make.
  hepatitis-serology:
    essential: It identifies the virus.
    nudge: Send antibody tests for the viruses that attack the liver.
    report: HAV IgM positive. HBsAg, HCV antibody and HEV IgM negative.
  ultrasound-abdomen:
    reasonable: It excludes obstruction.
    report: A mildly enlarged liver. No gallstones, and the ducts are not dilated.
    picture: normal
  urinalysis:
    reasonable: It confirms conjugated bilirubin.
    report: Bilirubin 2+ and urobilinogen raised. Blood, leucocytes and nitrites negative.
  liver-biopsy:
    inappropriate: Serology gives the answer without risk.
    report: Lobular inflammation with swollen liver cells. No fibrosis.
  ercp:
    inappropriate: Nothing is obstructed, and it can cause pancreatitis.
  ct-abdomen-pelvis:
    inappropriate: It is needless radiation for a young man with a hepatocellular picture.
    report: A mildly enlarged liver with periportal oedema. Normal ducts.
reasonableTests: [paracetamol-level, ebv-test, cmv-serology, liver-autoantibodies, immunoglobulins, ana, caeruloplasmin, ferritin, ggt, ast, split-bilirubin, malaria-test, travel-serology, blood-film, reticulocytes, amylase, syphilis-serology, stool-culture, iron-studies, alpha-1-antitrypsin, blood-cultures, lipase, ldh, haptoglobin, direct-antiglobulin, ammonia, ethanol-level, alcohol-audit, sti-screen, urine-culture]

diagnosis:
  title: Hepatitis A
  code: B15
  synonyms: [hep A, HAV, acute hepatitis A, HAV infection, hepatitis A virus infection, infectious hepatitis]
  giveaways: [hepatitis]
  for:
    finding.travel: Travel a month ago
    finding.prodrome: A viral prodrome
    test.lft: ALT 1840
    test.hepatitis-serology: HAV IgM positive

rivals:
  - title: Acute hepatitis B
    for: {test.lft: A hepatocellular picture}
    against: {finding.no-needles: No blood-borne risk, test.hepatitis-serology: Surface antigen negative}
  - title: Drug-induced liver injury
    for: {test.lft: A very high ALT}
    against: {finding.paracetamol: Almost no medicines}
  - title: Ascending cholangitis
    for: {finding.prodrome: Fever and then jaundice}
    against: {test.lft: Little rise in alkaline phosphatase, exam.general: Looks well}

management:
  actions:
    supportive:
      label: Supportive care at home
      weight: 2
      wordings: [supportive, rest, oral fluids, hydration, conservative management]
    notify:
      label: Notify the health protection team
      weight: 3
      wordings: [notify, notifiable, public health, health protection, UKHSA]
    exclude:
      label: Stay off work for seven days from the onset of jaundice
      weight: 3
      wordings: [off work, exclude from work, avoid food handling, avoid preparing food, work exclusion]
    contacts:
      label: Vaccinate close contacts
      weight: 2
      wordings: [vaccinate contacts, contact tracing, household contacts, vaccination, immunoglobulin]
    hygiene:
      label: Advise on hygiene
      weight: 1
      wordings: [hand washing, hygiene, wash hands, separate towels]
    alcohol:
      label: Avoid alcohol
      weight: 1
      wordings: [avoid alcohol, abstain, abstinence, avoid hepatotoxic]
    recheck:
      label: Repeat liver tests and INR, with warning signs explained
      weight: 2
      wordings: [repeat LFTs, monitor LFTs, repeat INR, safety net, return if confused]
  harmful:
    steroid:
      label: Giving steroids
      penalty: 2
      why: They do not help an acute viral infection that clears by itself.
      wordings: [prednisolone, steroids]
  modelPlan: Supportive care at home with rest and fluids. Avoid alcohol. Notify the health protection team today, who will vaccinate contacts and assess the café. Off work for seven days from the onset of jaundice, with careful hand washing and no sex in that time. Repeat LFTs and INR in a few days. Return at once with drowsiness, bleeding or persistent vomiting.

hints:
  thinking:
    - needs: []
      leadsTo: finding.prodrome
      text: In a young adult, jaundice is usually an infection, a drug or an inherited quirk. How he felt beforehand helps to choose.
    - needs: [finding.prodrome]
      leadsTo: finding.travel
      text: That sounds like a virus. Work backwards by several weeks to where he might have met it.
    - needs: [finding.travel]
      leadsTo: finding.chef
      text: Anything caught abroad may be passed on at home. Find out how he spends his days.
  historyDone: Count the weeks from his trip to his first symptom, and match the route to what he was not protected against.
  examinationDone: The liver is swollen and sore, with nothing to suggest that it is old trouble or that it is failing.
  investigationsDone: The enzymes show how many cells are injured, the clotting shows that the rest are coping, and IgM means recent.

teaching: An ALT in the thousands is usually viral, drug-induced or ischaemic. Hepatitis A follows faecal-oral exposure by about four weeks, and never becomes chronic. Judge severity by the INR and mental state. Treatment is supportive, so the real work is notifying, excluding from work and vaccinating contacts.
