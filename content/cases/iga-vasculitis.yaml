format: 1
id: yusuf-redfern
title: My son has come out in spots
specialty: Paediatrics
difficulty: 2
presentation: child-rash
hintPool: 4

patient: {name: Yusuf Redfern, age: 6, sex: male, manner: chatty, speaker: {name: Layla Redfern, relation: mother}}
setting: Paediatric assessment unit, 11:10
briefing: Sent up by the GP this morning. He is lying on the bed playing a game on his mother's phone.
vitals: {heartRate: 96, bloodPressure: 102/62, respiratoryRate: 20, oxygenSaturation: 99, temperature: 37.1}

topics:
  glass-test:
    name: Whether the rash fades
    examples: [Does the rash blanch?, Does the rash fade when you press it?, Have you done the glass test?, Is it non-blanching?, Does it fade with a glass?]
  in-himself:
    name: How he is in himself
    examples: [Is he well in himself?, How is he in himself?, Has he been well in himself?]

symptoms:
  rash:
    answer: Yes, he's covered in spots, he looks like a currant bun. | He's come out in a rash, yes.
    onset: I spotted them at bath time three days ago. | Three days now.
    onset-speed: A few at first, then a fresh crop each morning. | They've come in batches.
    trigger: I've racked my brains. No new washing powder, no new foods. | Nothing I can put my finger on.
    site: All down the backs of his legs and over his buttocks, both sides alike. Not one on his chest or face. | His legs and buttocks.
    radiation: They began low down and have worked up to his buttocks. | Up as far as his buttocks.
    character: They're purple and raised, you can feel them. And they don't fade under a glass, which is when I phoned. | Purple bumps that don't fade.
    severity: There must be a hundred, but they don't bother him. | Lots, though they're not sore.
    timing: They're there all the time. The old ones go brownish. | They don't come and go.
    progression: There are more each day. | Still spreading.
    aggravating: There seem to be more when he's been on his feet. | Being up and about.
    relieving: Nothing shifts them. | Nothing helps.
    treatments-tried: I tried Piriton and Sudocrem, my answer to everything. No good. | Piriton and cream.
    previous-episodes: No, he had chickenpox at three but that was quite different. | Never like this.
  joint-pain:
    answer: His ankles are sore and puffed up, and one knee. He came down the stairs like his grandad. | Both ankles and the left knee.
    onset: Since the day before yesterday. | Two days.
    severity: Enough to make him hobble. | He's hobbling, not crying.
    relieving: Calpol and the sofa. | Rest helps.
  local-swelling:
    answer: Both ankles are puffed up and sore, though they're not red or hot. | His ankles are swollen.
    onset: Two days ago. | For two days.
  leg-swelling:
    answer: He's swollen just round his ankles, where they're sore. | Only the sore ankles.
    onset: A couple of days. | Two days.
  movement:
    answer: He can walk, but he hobbles, with his ankles being sore and swollen. | He hobbles on those ankles.
    onset: Two days now. | Since the day before yesterday.
  abdominal-pain:
    answer: He's had gripey tummy aches, on and off. He's fine in between. | Yes, a gripey tummy.
    onset: Since yesterday. | It began yesterday.
    site: Round his belly button. | In the middle.
    severity: He goes quiet and holds it, but he's not screaming or drawing his legs up. | Fairly mild.
    timing: Ten minutes at a time, three or four times a day. | Short spells.
  appetite:
    answer: He's a bit picky, which for him is news. | He's eating a little less.
    onset: Since yesterday. | A day or so.

answers:
  complaint: It's these spots. I showed the GP and she went very calm and said to come straight here, which didn't help my nerves. | He's come out in spots and the GP sent us up.
  tell-more: I thought they were gnat bites at first, then I thought, in November? And they keep coming. | They just keep appearing.
  ideas: Well, you think meningitis, don't you? Or an allergy. | Meningitis was my first thought.
  concerns: I made the mistake of looking online and saw leukaemia. | That it's something in his blood.
  expectations: A blood test, I suppose, though you can be the one to tell him. | Tests, and to know what it is.
  impact: He's missed school, and he's gutted about football. | He's off school.
  fever: He's had no temperature at all. I've been at him with the thermometer constantly. | No temperature.
  recent-illness: He had a nasty throat two weeks ago. It cleared up on its own. | A nasty throat, a fortnight back.
  sore-throat: He had a nasty throat a fortnight ago, but it's fine now. | Only that nasty throat two weeks ago.
  child-behaviour: He's bright as a button, arguing with his sister as usual. | Quite himself.
  fatigue: He's not tired. I wish! | Plenty of energy.
  headache: He's had no headache. | His head's fine.
  neck-stiffness: His neck's fine. He's been bent over that phone all morning. | No stiff neck.
  photophobia: Lights don't bother him. | Not at all.
  bruising: Apart from the spots, he's never been one to bruise, and there's no bleeding from his gums or nose. | No bleeding from his gums or anywhere.
  nosebleed: He's had no nosebleeds, and no bleeding from his gums. | No bleeding from his gums or nose.
  haematuria: I've seen no blood in his wee, it's the usual straw colour. | Just straw colour.
  urine-appearance: His wee's the usual straw colour, and not frothy. | Normal straw colour.
  blood-in-stool: There's been no blood in his poo, and nothing like jelly. | His poo's normal.
  nausea-vomiting: He's not been sick. | No vomiting.
  diarrhoea: He's had no diarrhoea. | None.
  testicular: His bits look normal and he says they don't hurt. | No swelling there.
  facial-swelling: His face and eyelids aren't swollen. | Not puffy.
  itch: They don't itch. | He's not scratching.
  bites: I don't think he's been bitten. | No bites.
  balance: He hobbles a bit, but he's not wobbly. | Not unsteady.
  stiffness: He's more sore than stiff. | Not really stiff.
  exercise-tolerance: He'll hobble round the house, but no running. | Short distances only.
  injury: He's had no falls, and nobody's hurt him. | No injuries.
  weight-change: He's not lost weight. | Growing like a weed.
  fluid-intake: He's drinking normally. | Plenty of squash.
  medical-history: Only chickenpox. He's a sturdy little thing. | No conditions.
  surgery: He's had no operations. | None.
  previous-care: Only the GP this morning. No tests yet. | Just today's visit.
  medication: He's on no medicines. | Nothing regular.
  supplements: He's had Calpol and Piriton, that's the lot. | Only Calpol and Piriton.
  allergies: He's not allergic to anything. | No allergies.
  immunisation: He's had every jab going. | All up to date.
  birth-history: He was ten days late and perfectly fine. | A normal birth.
  development: He's doing well at everything except sitting still. | No concerns.
  family-history: No bleeding problems or kidney trouble. My mum has her thyroid, that's all. | Nothing much.
  sick-contacts: Nobody else has spots. | The rest of us are fine.
  living-situation: He lives with me, his dad and his big sister. | The four of us.
  support: I work mornings and my mum's round the corner, so appointments are no bother. | We've lots of help.
  occupation: He's in Year 2. | At primary school.
  exercise: Football, football and football. | He's football mad.
  diet: He eats everything, halal of course. | A good mixed diet.
  travel: We've not been abroad this year. | No travel.
  new-products: No new soaps or washing powder. I'm very loyal to my brands. | Nothing new.
  mouth: His mouth's fine, and his gums don't bleed. | No ulcers, and healthy gums.
  glass-test: I did the glass test, and they don't fade. They're raised, too, you can feel them. | They're bumpy, and they don't fade when I press.
  in-himself: In himself he's bright as a button. That's what's so odd. | He's quite himself, really.
  calf-pain: It's not his calves, it's his ankles that are sore and swollen, and one knee. | Only the ankles and that knee.

findings:
  purpura:
    label: Raised spots that do not blanch
    weight: 3
    topics: [rash.character, glass-test]
    tells: [don't fade]
    why: Palpable purpura means inflamed vessels; low platelets give flat spots.
    question: What does the rash look like?
    nudge: Ask her to describe the spots in detail.
    direction: How spots look and feel tells you what is happening in the skin.
  distribution:
    label: On the legs and buttocks
    weight: 2
    topics: [rash.site, rash.radiation]
    tells: [buttocks]
    why: A symmetrical, gravity-dependent distribution is characteristic.
    question: Where is the rash?
    nudge: Find out where the spots are, and where they are not.
    direction: Distribution is half of any skin diagnosis.
  joints:
    label: Sore, swollen ankles
    weight: 2
    topics: [joint-pain, local-swelling, leg-swelling, movement, calf-pain]
    tells: [ankles]
    why: Arthritis of the lower limbs affects about three-quarters of these children.
    question: Has he had any joint pain?
    nudge: Ask about his joints.
    direction: A rash may be the visible part of something more widespread.
  colic:
    label: Colicky abdominal pain
    weight: 2
    topics: [abdominal-pain]
    tells: [gripey]
    why: The bowel wall is involved too, and can lead to intussusception.
    question: Has he had any tummy pain?
    nudge: Ask about his tummy.
    direction: A rash with symptoms elsewhere has a shorter list of causes.
  throat:
    label: Throat infection two weeks ago
    weight: 1
    topics: [recent-illness, sore-throat]
    tells: [nasty throat]
    why: An upper respiratory infection is the usual trigger.
    question: Has he been ill recently?
    nudge: Ask about illnesses in the past month.
    direction: Some rashes are a late reaction to something else.
  afebrile:
    label: No fever
    weight: 2
    topics: [fever]
    tells: [no temperature]
    why: Purpura with fever is meningococcal disease until shown otherwise.
    question: Has he had a fever?
    nudge: Check at once whether he has been feverish.
    direction: The answer decides whether you have minutes or hours.
  no-bleeding:
    label: No mucosal bleeding
    weight: 1
    topics: [bruising, nosebleed, mouth]
    tells: [gums]
    why: Bleeding elsewhere would suggest low platelets.
    question: Does he bruise or bleed easily?
    nudge: Ask about bleeding from anywhere else.
    direction: It separates a fault in the blood from one in its vessels.
  clear-urine:
    label: No visible haematuria
    weight: 1
    topics: [haematuria, urine-appearance]
    tells: [straw]
    why: The kidneys decide the long-term outlook, and normal-looking urine must still be tested.
    question: Have you seen any blood in his urine?
    nudge: Ask how his urine has looked.
    direction: One organ can be involved without hurting.

examination:
  general:
    finding: Alert, cheerful and well perfused. No pallor or facial oedema. Weight 22 kg.
    required: A well child with purpura has a different differential from an ill one.
    nudge: Judge first how ill he looks.
  skin:
    finding: Symmetrical, palpable, non-blanching purpura of 2 to 10 mm over the buttocks and legs, densest at the ankles. Trunk, face and mouth are spared.
    required: The nature and distribution of the rash make the diagnosis.
    nudge: See all of his skin, and press and feel the spots.
  abdominal:
    finding: Soft, with slight central tenderness. No mass, guarding or enlarged liver or spleen.
    required: It looks for intussusception, and for the organomegaly of leukaemia.
    nudge: Feel his abdomen for a mass or large organs.
  joints:
    finding: Tender swelling around both ankles and the left knee, without heat or redness. Movement is slightly limited. No bony tenderness.
    required: It confirms joint involvement and excludes a septic joint.
    nudge: Look at the large joints of his legs.
  legs: {finding: Purpura on both legs and swelling around the ankles. Calves soft. Pulses normal.}
  gait: {finding: "Walks with short, sore steps. No ataxia."}

values: {platelets: 392, crp: 14, iga: 3.1, asot: 320}

tests:
  urinalysis:
    essential: It detects nephritis, the one lasting complication.
    nudge: A simple dipstick matters more here than any scan.
    report: Blood 1+. Leucocytes and nitrites negative.
  fbc:
    essential: Normal platelets exclude immune thrombocytopenia and make leukaemia unlikely.
    nudge: Any spots of this kind need a platelet count.
  urea-electrolytes:
    essential: It gives a baseline of kidney function.
    nudge: Check how his kidneys are working.
  urine-culture:
    reasonable: Microscopy confirms the dipstick.
    report: 25 red cells per microlitre. No casts or growth.
  skin-biopsy:
    inappropriate: A typical rash in a child needs no biopsy.
    report: Neutrophils around small dermal vessels, with IgA in their walls.
  kidney-biopsy:
    inappropriate: It is kept for heavy proteinuria, hypertension or falling function.
    report: Slight mesangial expansion, with IgA deposits.
  lumbar-puncture:
    inappropriate: He is well and afebrile, with no meningism.
reasonableTests: [urine-pcr, urine-acr, blood-film, blood-cultures, meningococcal-pcr, asot, throat-swab, ultrasound-abdomen, immunoglobulins, complement, ana, anca]

diagnosis:
  title: IgA vasculitis
  code: D69.0
  synonyms: [Henoch-Schönlein purpura, Henoch-Schonlein purpura, HSP, Henoch-Schonlein, immunoglobulin A vasculitis, IgAV, anaphylactoid purpura]
  giveaways: [Henoch, vasculitis, IgA]
  for:
    finding.purpura: Palpable purpura
    finding.distribution: Legs and buttocks
    finding.joints: Ankle arthritis
    finding.colic: Colicky pain
    test.fbc: Normal platelets

rivals:
  - title: Meningococcal sepsis
    for: {finding.purpura: A non-blanching rash}
    against: {finding.afebrile: No fever, exam.general: Well after three days}
  - title: Immune thrombocytopenia
    for: {finding.throat: Purpura after an infection}
    against: {finding.no-bleeding: No mucosal bleeding, test.fbc: Normal platelets}
  - title: Acute lymphoblastic leukaemia
    for: {finding.joints: Purpura with limb pain}
    against: {exam.abdominal: No organomegaly, test.fbc: Normal count}

management:
  actions:
    urine:
      label: Monitor the urine for at least six months
      weight: 3
      wordings: [urinalysis, urine dip, monitor urine, urine monitoring, urine protein]
    pressure:
      label: Check the blood pressure at each review
      weight: 3
      wordings: [blood pressure, BP checks, monitor BP, BP monitoring]
    comfort:
      label: Give simple analgesia, rest and fluids
      weight: 2
      wordings: [paracetamol, analgesia, supportive care, pain relief]
    return:
      label: Return for severe abdominal or testicular pain, or bleeding
      weight: 2
      wordings: [safety-net, intussusception, return if worse, red flags]
    nephrology:
      label: Refer if proteinuria, hypertension or renal impairment appears
      weight: 1
      wordings: [nephrology, nephrologist, renal team, renal referral]
  harmful:
    platelets:
      label: Transfusing platelets
      penalty: 1
      why: His count is normal, so it brings only risk.
      wordings: [platelet transfusion, transfuse platelets]
    immunosuppress:
      label: Strong immunosuppression
      penalty: 2
      why: Mild disease settles by itself.
      wordings: [cyclophosphamide, rituximab, azathioprine]
  modelPlan: Explain that it usually settles within a month. Home with paracetamol, rest and fluids. Early-morning urinalysis and blood pressure weekly for a month, then less often for at least six months. Refer to nephrology for proteinuria, hypertension or a rising creatinine. Safety-net for severe tummy pain, blood in the stool, a painful testicle or swelling.

hints:
  thinking:
    - {needs: [], leadsTo: finding.purpura, text: "The first question about any child's rash is what it does under pressure."}
    - {needs: [finding.purpura], leadsTo: finding.afebrile, text: "Blood has leaked into the skin. The causes are infection, too few platelets or damaged vessels, and infection cannot wait."}
    - {needs: [finding.purpura, finding.afebrile], leadsTo: finding.joints, text: "He is not septic. Ask what else is inflamed, starting with how he is moving."}
    - {needs: [finding.joints, finding.colic], leadsTo: test.urinalysis, text: "Skin, joints and gut are involved. A fourth organ often joins them silently."}
  historyDone: Three systems became inflamed a fortnight after an infection, in a child who is otherwise well.
  examinationDone: Spots that you can feel come from the vessel wall, and these have followed gravity.
  investigationsDone: The platelets are normal, so the leak is not their fault. The dipstick tells you what must be followed.

teaching: Palpable purpura on the legs and buttocks of a well child, with joint or abdominal pain and normal platelets, is IgA vasculitis. It settles with supportive care. Intussusception is the early danger and nephritis the late one, so urine and blood pressure are followed for at least six months. Steroids do not prevent kidney disease.
