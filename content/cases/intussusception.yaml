format: 1
id: amelie-siddiqui
title: An unsettled baby who is vomiting
specialty: Paediatrics
difficulty: 3
presentation: infant-vomiting
hintPool: 5

patient: {name: Amelie Siddiqui, age: 8 months, sex: female, manner: anxious, speaker: {name: Omar Siddiqui, relation: father}}
setting: Children's emergency department, 18:20
briefing: Brought in by her father with vomiting. She is lying quietly against his chest, and triage has suggested a trial of oral fluids.
vitals: {heartRate: 172, bloodPressure: 88/52, respiratoryRate: 38, oxygenSaturation: 98, temperature: 37.5}

topics:
  crying:
    name: Crying and drawing up the legs
    examples: [Does she draw her legs up?, Has she been crying a lot?, Has she been screaming or inconsolable?, Does she pull her knees up to her chest?]

symptoms:
  nausea-vomiting:
    answer: Yes, she's been sick six times today. That's a lot, isn't it? | She's vomited six times.
    onset: Since about eight this morning. | Ten hours now.
    onset-speed: Out of nowhere. She woke up perfectly happy. | Very suddenly.
    trigger: She was on her mat, playing. She hadn't had anything new. | She was just playing.
    character: She retches and it pours out. It was milk at first, but the last two were green. | Milky to begin with, and now green.
    severity: She can't keep down even a sip. | Nothing stays down.
    timing: Every hour or two, often just after a screaming bout. | Usually after a screaming bout.
    progression: It's getting worse. It's closer together now. | Worse since lunchtime.
    aggravating: Any drink comes back, but she's sick without one too. | Drinking, though it happens anyway.
    relieving: Nothing helps. I've tried everything. | Nothing settles it.
    meal-related: It happens whether she's fed or not. | It isn't only with feeds.
    treatments-tried: Calpol and sips of water. Both came straight back. | Calpol, which she brought up.
    previous-episodes: Never. She wasn't even a sicky newborn. | This is the first time.
  abdominal-pain:
    answer: I think so. She has screaming bouts where she pulls her knees up, then it stops as if nothing happened. | She has screaming bouts, with her knees up.
    onset: That came first, about half past seven. | Just before the sickness.
    timing: Every fifteen or twenty minutes, for two or three minutes. | About three times an hour.
    character: It's a cry I've never heard from her. | A piercing scream.
    progression: They're coming closer together. | More often now.
    site: I can't tell where. She doesn't like her right side touched. | Her right side, maybe.
  vomit-content:
    answer: It was milk at first. The last two were green, like spinach. | It's turned green.
    onset: Since about four o'clock. | The last two hours.
  colour-change:
    answer: She goes white as a sheet every so often, for a few minutes. Never blue. | She keeps going white as a sheet.
    onset: Since this morning. | All day, on and off.
  blood-in-stool:
    answer: Her last nappy had some dark red slime in it, like jam. I wondered if it was the plums. | There was red slime, like jam.
    onset: About an hour ago. | Just before we left.
  stool-appearance:
    answer: The last one was hardly poo at all, just red slime like jam. | Red and slimy, like jam.
    onset: An hour ago. | This evening.
  bowel-habit:
    answer: She did a normal poo first thing. Since then, only a bit of red slime like jam. | One normal one, then something like jam.
    onset: The odd one was an hour ago. | This evening.
  confusion:
    answer: She's gone so limp and sleepy. She isn't interested in anything. | She's limp and sleepy.
    onset: Since mid-afternoon. | About three hours.
  fatigue:
    answer: She's worn out, just limp on my shoulder. | She's gone limp.
    onset: This afternoon. | A few hours.
  appetite:
    answer: She's refused everything since breakfast. | She won't eat.
    onset: Since this morning. | All day.

answers:
  complaint: She keeps being sick and she's just not herself. | She's vomiting, and so unsettled.
  tell-more: She looks calm now, I know. But this isn't her, and I'm not imagining it. | I know how it looks, but something's wrong.
  ideas: My mother says it's a tummy bug, or teething. | A bug, everyone says.
  concerns: I'm scared that we'll be sent home and something will be missed. | That it's more than a bug.
  expectations: Please look at her properly. | I want her checked thoroughly.
  impact: She hasn't played or smiled all day. | She's done nothing she normally does.
  child-behaviour: She has screaming bouts every twenty minutes, and in between she's limp and sleepy. | Screaming bouts, then she goes limp.
  feeding: She normally has four bottles and some purée. Today she turns her head away. | She's refusing her feeds.
  fluid-intake: She's kept nothing down since seven. | Hardly a drop.
  wet-nappies: She's had one wet nappy since this morning. The last dirty one had red slime in it, like jam. | Only one wet one today, and one with slime like jam.
  urinary: She's weed only once since this morning. | Much less than usual.
  urine-flow: She's passed very little today. | Just the once.
  sleep: She slept well last night. Today she dozes and keeps waking. | Only in snatches today.
  diarrhoea: No, there's been nothing watery at all. | No watery nappies.
  constipation: She isn't usually constipated. | She normally goes daily.
  haematemesis: No, there's no blood in the sick. | None in the vomit.
  bloating: Her tummy might be a little fuller than usual. | Slightly, perhaps.
  fever: No, I've taken it twice and it was normal. | No temperature.
  rash: No, I've looked all over and there's no rash. | No spots.
  lumps: I haven't seen any lumps, in her groin or anywhere. | No lumps.
  seizure: No, there's been no jerking or stiffening. | No fits.
  injury: No, she hasn't fallen or been hurt. | No bumps.
  weight-change: She's been gaining well. She was 8.4 kilos last week. | She's growing nicely.
  recent-illness: She had a cold last week, with a snotty nose. It had cleared up. | Just a cold last week.
  runny-nose: Her nose is clear now. She had a cold last week. | Not since the cold last week.
  sick-contacts: Nobody's been sick at home or at nursery. | No one else is ill.
  recent-food: She had plum purée yesterday, as she often does. She can't have got hold of batteries or tablets. | Nothing new, and nothing she shouldn't have.
  diet: She has formula, purées and some finger food. | We're weaning her.
  birth-history: She was born at 39 weeks, with no problems. | A normal birth.
  development: She sits by herself and babbles all day, usually. | She's on track.
  immunisation: She's had all her jabs and the drops. The last were at four months. | She's up to date.
  medical-history: She's never had anything serious. | She's been healthy.
  surgery: She's had no operations. | None.
  previous-care: I rang 111, and they said to come here. | Only 111.
  medication: She's not on any medicines. | Nothing prescribed.
  supplements: Vitamin drops, and Calpol today. | Only her vitamins and Calpol.
  allergies: She has no allergies. | None that we know.
  family-history: Nothing runs in either family. | We're all healthy.
  living-situation: She lives with me, her mum and her brother, who's four. | The four of us.
  support: My wife's on her way, and my mother has our son. | We've family close by.
  smoking: No one smokes around her. | We're non-smokers.
  travel: She hasn't been abroad. | No travel.
  crying: She has screaming bouts every twenty minutes, and pulls her knees right up. Then it just stops. | Screaming bouts, with her knees up.

findings:
  colic:
    label: Bouts of screaming
    weight: 3
    topics: [abdominal-pain, child-behaviour, nausea-vomiting.timing, crying]
    tells: [screaming bout]
    why: Each wave of peristalsis drags on the trapped bowel. She can look settled between them.
    question: Does she seem to have tummy pain?
    nudge: She is quiet now. Ask whether she has seemed to be in pain at home.
    direction: A few calm minutes in the department may not represent her day.
  pallor:
    label: Episodes of pallor
    weight: 2
    topics: [colour-change]
    tells: [white as a sheet]
    why: Babies with simple colic go red. Going pale suggests visceral pain and ischaemia.
    question: Has she gone pale or blue at all?
    nudge: Ask whether her colour has changed.
    direction: A baby's colour says how serious her distress is.
  bile:
    label: The vomit has turned green
    weight: 3
    topics: [vomit-content, nausea-vomiting.character]
    tells: [green]
    why: Bile means obstruction until shown otherwise.
    question: What colour is the vomit?
    nudge: Find out what the vomit looks like now, as well as at first.
    direction: Its appearance can turn a medical problem into a surgical one.
  jelly:
    label: Blood and mucus in the nappy
    weight: 3
    topics: [blood-in-stool, stool-appearance, bowel-habit, wet-nappies]
    tells: [jam]
    why: Redcurrant jelly stool is a late sign of ischaemic mucosa.
    question: Has there been any blood in her poo?
    nudge: Ask what has been in her dirty nappies.
    direction: What comes out below shows how the bowel is faring.
  lethargy:
    label: Limp and sleepy
    weight: 2
    topics: [child-behaviour, confusion, fatigue]
    tells: [limp]
    why: Lethargy can be the main feature, and is easily mistaken for settling.
    question: Has she been drowsy?
    nudge: Ask how alert and playful she has been.
    direction: A quiet baby is not always a comfortable one.
  no-diarrhoea:
    label: No diarrhoea
    weight: 1
    topics: [diarrhoea]
    tells: [watery]
    why: Vomiting without diarrhoea should not be called gastroenteritis.
    question: Has she had any diarrhoea?
    nudge: Check whether her stools fit with a tummy bug.
    direction: The obvious explanation needs both of its halves.
  viral:
    label: A cold last week
    weight: 1
    topics: [recent-illness, runny-nose]
    tells: [cold last week]
    why: Swollen lymphoid tissue in the ileum can act as the lead point.
    question: Has she had any recent illnesses?
    nudge: Ask how she was in the fortnight before today.
    direction: A minor illness can set the scene for a major one.

examination:
  abdominal:
    finding: Slightly distended. A tender, elongated mass lies across the right upper quadrant, and the right iliac fossa feels empty. No guarding. Hernial orifices clear.
    required: It may find the mass, and excludes peritonitis and a trapped hernia.
    nudge: Feel her abdomen while she is quiet, groins included.
  hydration:
    finding: Dry mouth and a slightly sunken fontanelle. Cool feet. Capillary refill 3 seconds.
    required: She is losing fluid into the bowel and is in early shock.
    nudge: Check her perfusion and hydration.
  general:
    finding: Pale and listless, though she rouses. While you watch she screams and draws up her legs for two minutes, then slumps. Weight 8.2 kg.
    required: Watching for a few minutes reveals an episode.
    nudge: Stand back and watch her for a while.
  rectal: {finding: Inspection only. No fissure. The nappy holds dark red mucus and no stool.}
  cognition: {finding: Listless. Opens her eyes and knows her father but will not play.}

values: {white-cells: 18.2, crp: 18, urea: 7.6, sodium: 134, lactate: 2.9, glucose: 4.4, ketones: 1.4, bicarbonate: 20, pco2: 4.5}

tests:
  ultrasound-abdomen:
    essential: It is almost always diagnostic.
    nudge: Ask for an urgent scan of her abdomen, without radiation.
    report: A 3.5 cm mass of concentric rings of bowel in the right upper quadrant, with blood flow preserved in its wall. No free fluid.
    picture: {bowel: intussusception}
  vbg:
    essential: It gives the lactate, glucose and electrolytes within minutes.
    alternatives: [lactate, urea-electrolytes]
    nudge: Take a gas when you put in the cannula.
  abdominal-xray:
    reasonable: It can show obstruction or perforation, though a normal film excludes nothing.
    report: Dilated loops of small bowel, with little gas in the colon. No free gas.
    picture: none
  contrast-enema:
    reasonable: After resuscitation, an enema both confirms and treats.
    report: The column stops at a rounded filling defect in the proximal transverse colon.
  ct-abdomen-pelvis:
    inappropriate: Ultrasound gives the answer without radiation or sedation.
    report: Ileum lies within the ascending and transverse colon, with dilated small bowel behind it.
  colonoscopy:
    inappropriate: It risks perforation and delays reduction.
    report: A dusky mass of bowel fills the transverse colon.
  barium-swallow:
    reasonable: Green vomit in an infant could be a volvulus, which a contrast study excludes.
    report: The duodenum lies normally. Contrast moves slowly through dilated small bowel.
  laparoscopy:
    inappropriate: Ultrasound makes the diagnosis, and an enema usually avoids an operation.
    report: The end of the ileum has passed into the colon. The bowel is congested but viable.
reasonableTests: [group-and-save, crossmatch, blood-cultures, urine-culture, stool-culture, capillary-ketones, abg, procalcitonin, chest-xray]

diagnosis:
  title: Intussusception
  code: K56.1
  synonyms: [ileocolic intussusception, ileocaecal intussusception, telescoping bowel, intestinal invagination]
  giveaways: [telescope, redcurrant, target sign]
  for:
    finding.colic: Episodic screaming
    finding.jelly: Blood and mucus
    exam.abdominal: A right upper quadrant mass
    test.ultrasound-abdomen: Concentric rings of bowel

rivals:
  - title: Gastroenteritis
    for: {briefing: A vomiting infant}
    against: {finding.no-diarrhoea: No diarrhoea, finding.bile: Bilious vomit}
  - title: Malrotation with volvulus
    for: {finding.bile: Bilious vomit, finding.jelly: Rectal blood}
    against: {test.ultrasound-abdomen: Bowel within bowel, exam.abdominal: A discrete mass}
  - title: Pyloric stenosis
    for: {briefing: Repeated vomiting}
    against: {finding.bile: Bile in the vomit, finding.colic: Pain at eight months}

management:
  actions:
    resuscitate:
      label: Give an intravenous fluid bolus
      weight: 2
      wordings: [IV fluids, fluid bolus, fluid resuscitation, crystalloid, saline]
    decompress:
      label: Keep nil by mouth and decompress the stomach
      weight: 2
      wordings: [nil by mouth, NBM, nasogastric, NG tube]
    surgeons:
      label: Call the paediatric surgeons now
      weight: 3
      wordings: [paediatric surgeon, paediatric surgery, surgical referral, surgical review, surgical team]
    enema:
      label: Arrange reduction by air enema
      weight: 3
      wordings: [air enema, pneumatic reduction, air insufflation, hydrostatic reduction, contrast enema, enema reduction]
    operate:
      label: Operate if reduction fails or she perforates
      weight: 2
      wordings: [laparotomy, laparoscopy, surgical reduction, operative reduction, theatre]
    analgesia:
      label: Relieve her pain
      weight: 1
      wordings: [analgesia, morphine, paracetamol, pain relief]
  harmful:
    home:
      label: Sending her home as gastroenteritis
      penalty: 3
      why: The trapped bowel will die and perforate.
      wordings: [discharge home, send home, oral fluid challenge]
    laxative:
      label: Giving a laxative
      penalty: 2
      why: Her bowel is obstructed.
      wordings: [laxative, Movicol, lactulose]
  modelPlan: IV access and a 10 ml/kg fluid bolus, then reassess. Nil by mouth with a nasogastric tube. IV morphine. Call the paediatric surgeons now. Once she is resuscitated, air enema reduction with a surgeon present and antibiotics by local policy. Laparotomy if it fails or she perforates. Observe afterwards for recurrence.

hints:
  thinking:
    - needs: []
      leadsTo: finding.bile
      text: Do not accept a tummy bug until you know what the vomit looks like and what is coming out below.
    - needs: [finding.bile]
      leadsTo: finding.colic
      text: That colour means a blockage. Ask whether she has had pain, and in what rhythm.
    - needs: [finding.colic]
      leadsTo: exam.abdominal
      text: Pain in waves is bowel pulling against something. Use a quiet spell to feel for it.
  historyDone: Pain in waves, then bile, then blood. That is an obstruction whose blood supply is starting to fail.
  examinationDone: Something is present in the upper right that should not be, and missing from the lower right where it should be.
  investigationsDone: Count the layers of bowel wall on the scan, and ask how one loop could have so many.

teaching: Think of intussusception in an infant with bouts of screaming and pallor, or with unexplained lethargy. Bile and redcurrant jelly stool come late, and the baby may look well between bouts. Ultrasound makes the diagnosis. Resuscitate before air enema reduction, and operate for peritonitis, perforation or failed reduction.
