format: 1
id: olive-fernandes
title: Diarrhoea that won't stop
specialty: Infectious diseases
difficulty: 2
presentation: change-in-bowel-habit
hintPool: 4

patient: {name: Olive Fernandes, age: 76, sex: female, manner: chatty}
setting: Acute medical unit, 12:15
briefing: Sent in from home with diarrhoea, and waiting in a four-bedded bay. She looks worn out, but has already learned the names of the other three patients.
vitals: {heartRate: 102, bloodPressure: 112/64, respiratoryRate: 18, oxygenSaturation: 96, temperature: 38.1}

symptoms:
  diarrhoea:
    answer: Oh, the diarrhoea, my dear. I've worn a path in the landing carpet. | It's running through me.
    onset: Five days ago. It was the day the window cleaner came. | Five days now.
    onset-speed: It got going over a day or so. | Within a day.
    trigger: I can't think. I'd only just got over my chest, and finished the antibiotics the week before. | It came a week after I finished the antibiotics.
    character: Like greenish water, and the smell! I've never known anything like it. | Greenish water, with a shocking smell.
    severity: Eight or nine times a day. I've stopped counting the toilet rolls. | Eight or nine times.
    timing: Eight or nine times, day and night alike. | Eight or nine times, round the clock.
    progression: It's getting worse, not better. | Worse each day.
    aggravating: Nothing. It comes whether I eat or not. | Nothing in particular.
    relieving: Nothing stops it. | Nothing at all.
    meal-related: It makes no odds what I eat. | Food doesn't matter.
    treatments-tried: My neighbour got me some Imodium. I've had six since yesterday, and I feel worse. | Imodium, since yesterday.
    previous-episodes: Never like this. I've always been a bit the other way. | No, never.
  bowel-habit:
    answer: My bowels are going eight or nine times a day. Normally it's every other day. | Eight or nine times a day.
    onset: Five days. | Since five days ago.
  stool-appearance:
    answer: It's like greenish water, with some slime, and it smells dreadful. | Greenish water.
    onset: These five days. | Since it began.
  abdominal-pain:
    answer: I get gripes across the bottom of my tummy, before I go. | Crampy pains, low down.
    onset: Four days or so. | Nearly from the start.
    site: Right across, low down. | The lower part.
    severity: Four or five out of ten. | Middling.
    timing: They come and go. | On and off.
  fever:
    answer: I've been hot and cold for two days. I had the blanket on and off all night. | Hot and cold, yes.
    onset: Since the day before yesterday. | Two days.
  nausea-vomiting:
    answer: I'm a bit queasy, but I haven't vomited once. | Queasy, though I haven't vomited.
    onset: Two or three days. | A few days.
  appetite:
    answer: I can't fancy a thing, and I'm a good eater. | I'm right off my food.
    onset: Four days. | Most of the week.
  thirst:
    answer: My mouth's like the bottom of a birdcage. | I'm very dry.
    onset: Two or three days. | The last few days.
  urine-flow:
    answer: I'm only passing a thimbleful of water, and it's very dark. | Just a thimbleful.
    onset: Since yesterday. | A day or two.
  urinary:
    answer: It doesn't sting, but I'm only passing a thimbleful. | A thimbleful at a time.
    onset: Since yesterday. | A day or so.
  urine-appearance:
    answer: My water's as dark as stewed tea. | Very dark.
    onset: Since yesterday. | A day or so.
  dizziness:
    answer: I go a bit swimmy when I get up. | Only on standing.
    onset: Since yesterday. | A day or two.
  incontinence:
    answer: I didn't get there in time, twice. I was mortified. | Two accidents, with my bowels.
    onset: Last night. | Just last night.
  fatigue:
    answer: I'm as weak as a kitten. | Quite worn out.
    onset: These few days. | Since it started.
  bloating:
    answer: My tummy's a little puffed up today. | Slightly bloated.
    onset: Since this morning. | Today.
  weight-change:
    answer: I must have lost four or five pounds this week. I was steady before. | A few pounds, this week.
    onset: Only this week. | In the last few days.

answers:
  complaint: It's diarrhoea, doctor, and it will not stop. I'm sorry to bring it in with me. | I've got the runs, and they won't stop.
  tell-more: I said to Mrs Pinto next door, it'll be gone by Sunday. Well, Sunday came and went. | I thought it would pass, but it's got the better of me.
  ideas: I suppose it's one of those winter bugs. | A tummy bug, I thought.
  concerns: My granddaughter's bringing the new baby next week. I'd hate to give it to them. | Passing it on to the baby.
  expectations: Something stronger to bung me up, please. | Just to have it stopped.
  impact: I daren't go further than the landing. | I can't leave the house.
  blood-in-stool: No, there's been no blood, and it isn't black. | No blood.
  constipation: I'm certainly not constipated now, and I wasn't blocked up beforehand. | Not at all.
  confusion: No, I've all my marbles. | I'm not muddled.
  fainting: No, I haven't fainted. | No blackouts.
  cough: My cough's cleared up nicely. | It's gone now.
  breathlessness: My breathing's back to normal. | I'm not breathless.
  heartburn: I've had no heartburn for years. | None for years.
  sleep: I'm up and down all night to the toilet. | Hardly a wink.
  fluid-intake: I'm managing three or four cups a day, no more. | Only a few cups.
  recent-food: I've had nothing but my own cooking. No rice left over, and no eating out. | Only my own cooking.
  sick-contacts: Nobody I know has had it, not the family nor next door. | Nobody I know.
  recent-illness: I had pneumonia last month. I was kept in for six days, and had antibiotics. | Pneumonia, when I was kept in for antibiotics.
  admissions: I was kept in for six days with pneumonia, and came home under three weeks ago. | I was kept in last month.
  antibiotics: I had antibiotics for my chest, in a drip and then tablets. Co-amoxiclav, it was. I finished twelve days ago. | Two lots of antibiotics, ending twelve days ago.
  medication-changes: Only the antibiotics for my chest, and they finished twelve days ago. | Just those antibiotics.
  medical-history: Blood pressure, and a hiatus hernia years ago. And I was kept in with pneumonia last month. | Blood pressure, and being kept in with my chest.
  blood-pressure: My blood pressure's usually about 145, on the tablets. | It's treated.
  lung-history: I've no asthma or anything lasting on my chest. | Nothing long-term.
  surgery: I had my gallbladder out at fifty. | Only my gallbladder.
  previous-care: The doctor came out this morning and sent me in. No one's taken a sample. | Just this morning's visit.
  medication: I take ramipril, and omeprazole. I've been on that for ten years, and nobody remembers why. | Ramipril and omeprazole.
  adherence: I've taken my tablets every day, even this week. | I never miss.
  supplements: Only the Imodium my neighbour fetched. No laxatives. | Just Imodium.
  anti-inflammatories: No, I don't take ibuprofen. | None.
  steroids: No, I'm not on steroids. | None.
  allergies: I'm not allergic to anything. | No allergies.
  family-history: There's no bowel trouble in the family. They all went with their hearts. | Only hearts.
  smoking: I've never smoked. | Never.
  alcohol: I have a small port at Christmas. | Hardly ever.
  recreational-drugs: Goodness, no. | Never.
  diet: I cook every day. Fish curry, mostly, like my mother's. | Good home food.
  occupation: I was a dinner lady for twenty-eight years. I'm retired now. | A retired dinner lady.
  living-situation: I live by myself, in my own house. I'm a widow. | On my own.
  support: I manage everything, usually. Mrs Pinto pops in, and my son rings daily. | My neighbour and my son.
  immobility: I've been resting a lot since my chest, but I'm up every day. | Not bedbound.
  obstetric-history: I had four children, all at home. | Four babies.
  travel: I've not been to Goa, or anywhere, for six years. | No recent travel.
  immunisation: I've had my flu and covid jabs. | Up to date.
  sexual-history: Not since my Anthony died, dear. | Nobody.
  driving: I never learned to drive. | I don't drive.

findings:
  antibiotics:
    label: Recent broad-spectrum antibiotics
    weight: 3
    topics: [antibiotics, medication-changes, recent-illness, diarrhoea.trigger]
    tells: [antibiotics]
    why: They clear the normal flora, and the risk lasts for up to three months.
    question: Have you had any antibiotics recently?
    nudge: Ask about short courses of treatment in the last few months.
    direction: A medicine that she has finished will not be on her list.
  inpatient:
    label: A recent hospital stay
    weight: 2
    topics: [admissions, recent-illness, medical-history]
    tells: [kept in]
    why: Spores persist on wards, and older inpatients are often colonised.
    question: Have you been in hospital recently?
    nudge: Ask about her health in the weeks before this.
    direction: Where she has been decides which organisms she has met.
  profuse:
    label: Eight or nine stools a day
    weight: 2
    topics: [diarrhoea.severity, diarrhoea.timing, bowel-habit]
    tells: [eight or nine]
    why: It shows the scale of her losses, and is the baseline for judging response.
    question: How many times a day are you going?
    nudge: Count the stools.
    direction: You need a figure to judge her losses and her progress.
  watery:
    label: Watery, offensive stool
    weight: 1
    topics: [diarrhoea.character, stool-appearance]
    tells: [greenish water]
    why: The toxin causes watery diarrhoea, and frank blood is unusual.
    question: What does the diarrhoea look like?
    nudge: Ask her to describe it.
    direction: Watery and bloody diarrhoea have different causes.
  acid:
    label: Long-term proton pump inhibitor
    weight: 2
    topics: [medication]
    tells: [omeprazole]
    why: Acid suppression raises the risk of both infection and relapse.
    question: What medicines do you take regularly?
    nudge: Review her repeat prescription.
    direction: Regular tablets can add to the risk, or become unsafe when she is dry.
  antimotility:
    label: Has been taking loperamide
    weight: 2
    topics: [diarrhoea.treatments-tried, supplements]
    tells: [Imodium]
    why: Slowing the colon retains toxin and risks megacolon.
    question: Have you taken anything for the diarrhoea?
    nudge: Find out what she has tried at home.
    direction: Home remedies can change both the picture and the risk.
  dry:
    label: Passing very little urine
    weight: 1
    topics: [urine-flow, urinary]
    tells: [thimbleful]
    why: Kidney injury is a marker of severe infection.
    question: Are you passing urine normally?
    nudge: Ask about her waterworks.
    direction: It shows whether she is keeping up with her losses.
  not-outbreak:
    label: No ill contacts
    weight: 1
    topics: [sick-contacts]
    tells: [nobody I know]
    why: Norovirus causes vomiting, spreads to others and is over in three days.
    question: Has anyone around you had the same thing?
    nudge: Ask about the health of the people around her.
    direction: A viral infection seldom picks only one person.

examination:
  abdominal:
    finding: Slightly distended, with tenderness across the lower abdomen. No guarding or rebound. Active bowel sounds. An old right subcostal scar.
    required: Marked distension, silence or peritonism would suggest megacolon or perforation.
    nudge: Put on gloves and an apron, and examine her abdomen.
  hydration:
    finding: Dry tongue, reduced skin turgor and cool fingers. Capillary refill 3 seconds.
    required: She is depleted, and needs fluid prescribed.
    nudge: Assess her fluid state.
  general:
    finding: Flushed and tired, with sunken eyes. Alert. No pallor or jaundice.
  cardiovascular:
    finding: Pulse 102 and regular. JVP not visible. Heart sounds normal.
  rectal:
    finding: With a chaperone. Sore perianal skin. No impacted stool or mass. Greenish liquid, with no blood.
  gait:
    finding: Light-headed on rising, and needs an arm. No ataxia.

values: {white-cells: 19.6, crp: 148, creatinine: 138, urea: 14.6, potassium: 3.3, sodium: 134, albumin: 29, lactate: 1.7, magnesium: 0.64, bicarbonate: 20, chloride: 102, calprotectin: 680}

tests:
  c-difficile-test:
    essential: Finding toxin confirms active infection rather than carriage.
    nudge: One stool test has to be requested separately from a routine culture.
    report: GDH antigen positive. Toxins A and B detected.
  fbc:
    essential: A white count above 15 marks severe infection.
    nudge: Her white count will help to grade this.
  urea-electrolytes:
    essential: A sharp rise in creatinine also marks severe infection, and she is losing potassium.
    nudge: Check her kidneys and potassium.
  abdominal-xray:
    reasonable: With distension and loperamide, it is wise to exclude dilatation.
    report: The colon is not dilated, and there is no sign of perforation.
    picture: normal
  ct-abdomen-pelvis:
    reasonable: It looks for complications of severe disease.
    report: The wall of the whole colon is thick and oedematous. No dilatation or perforation.
  lying-standing-bp:
    reasonable: It shows volume depletion.
    report: Lying 112/64, standing 88/56, with light-headedness.
  sigmoidoscopy:
    inappropriate: The stool test gives the answer without risk.
    report: Raised yellow plaques are scattered over a red mucosa.
  colonoscopy:
    inappropriate: It may perforate an acutely inflamed colon.
    report: Stopped in the sigmoid, where raised yellow plaques cover a red mucosa.
  ultrasound-abdomen:
    inappropriate: It adds nothing to the stool test and a plain film.
    report: The gallbladder has been removed. The colonic wall is thickened.
    picture: none
reasonableTests: [stool-culture, blood-cultures, chest-xray, urine-culture, bladder-scan, delirium-screen, faecal-calprotectin, abg, amylase]

diagnosis:
  title: Clostridioides difficile infection
  code: A04.7
  synonyms: [C. diff, C diff, C. difficile, Clostridium difficile, Clostridioides difficile, CDI, C. difficile colitis, pseudomembranous colitis, cdiff, CDAD]
  giveaways: [difficile, vancomycin]
  for:
    finding.antibiotics: Recent co-amoxiclav
    finding.inpatient: Recent admission
    finding.acid: Acid suppression
    test.c-difficile-test: Toxin detected

rivals:
  - title: Viral gastroenteritis
    for: {finding.watery: Acute watery diarrhoea}
    against: {finding.not-outbreak: No contacts, answer.nausea-vomiting: No vomiting, test.fbc: Marked neutrophilia}
  - title: Acute diverticulitis
    for: {answer.abdominal-pain: Low abdominal pain with fever}
    against: {finding.profuse: Profuse diarrhoea dominates, exam.abdominal: No focal guarding}
  - title: Ulcerative colitis
    for: {finding.profuse: Frequent stools with raised markers}
    against: {answer.blood-in-stool: No blood, test.c-difficile-test: Toxin positive}

management:
  actions:
    vancomycin:
      label: Give oral vancomycin for ten days
      weight: 3
      wordings: [vancomycin, oral vanc, fidaxomicin, PO vancomycin]
    isolate:
      label: Isolate her, with soap-and-water hand hygiene
      weight: 3
      wordings: [isolate, isolation, side room, barrier nursing, infection control, contact precautions]
    loperamide:
      label: Stop the loperamide
      weight: 2
      wordings: [stop loperamide, stop Imodium, avoid antimotility drugs, stop antidiarrhoeals]
    ppi:
      label: Stop the omeprazole
      weight: 2
      wordings: [stop omeprazole, stop PPI, review PPI, review omeprazole]
    fluids:
      label: Replace fluid and potassium
      weight: 2
      wordings: [IV fluids, rehydrate, replace potassium, crystalloid, fluid resuscitation]
    ramipril:
      label: Withhold the ramipril
      weight: 1
      wordings: [hold ramipril, hold ACE inhibitor, stop nephrotoxics, hold antihypertensives]
    watch:
      label: Review daily for megacolon, with specialist advice
      weight: 1
      wordings: [stool chart, megacolon, microbiology, surgical review, daily abdominal examination]
  harmful:
    slow:
      label: Giving an antimotility drug
      penalty: 3
      why: It can precipitate toxic megacolon.
      wordings: [loperamide, Imodium, codeine]
    broad:
      label: Giving another broad-spectrum antibiotic
      penalty: 2
      why: It would damage her gut flora further and worsen the infection.
      wordings: [ciprofloxacin, co-amoxiclav, clindamycin, ceftriaxone]
  modelPlan: Move her to a side room now, with gloves, aprons and soap and water, and tell infection control. This is severe, so start oral vancomycin 125 mg four times daily for ten days. Stop loperamide. Stop omeprazole and hold ramipril. Give IV fluids and replace potassium. Keep a stool chart, examine her daily for megacolon and discuss with microbiology. Warn her that it can recur.

hints:
  thinking:
    - needs: []
      leadsTo: finding.inpatient
      text: In acute diarrhoea, exposures matter more than the stool. Ask where she has been in the past month.
    - needs: [finding.inpatient]
      leadsTo: finding.antibiotics
      text: Think what she would have been given there, and what that does to the normal residents of the colon.
    - needs: [finding.antibiotics]
      leadsTo: test.c-difficile-test
      text: With the usual flora cleared, one hardy organism can take over. It has to be asked for by name, and she should not wait in a shared bay.
  historyDone: Age, a ward, a broad course of treatment and little stomach acid all favour one organism. Her own remedy makes it more dangerous.
  examinationDone: She is dry and her colon is tender, but there is no peritonism yet. That needs checking every day.
  investigationsDone: The stool gives the cause. The white count and creatinine give the severity.

teaching: Suspect Clostridioides difficile in anyone with diarrhoea within three months of antibiotics or a hospital stay, and isolate them before the result. Alcohol gel does not kill the spores. A white count above 15, a creatinine rise of over half, a temperature above 38.5 or signs of severe colitis marks severe disease. Give vancomycin by mouth, since the intravenous form does not reach the colon. Stop antimotility drugs and needless acid suppression.
