format: 1
id: mila-oyelaran
title: Coughing and upset
specialty: Paediatrics
difficulty: 1
presentation: child-breathing
hintPool: 3

patient: {name: Mila Oyelaran, age: 2, sex: female, manner: calm, speaker: {name: Tunde Oyelaran, relation: father}}
setting: Children's emergency department, 01:30
briefing: Carried in by her father, in her pyjamas. She has settled on his knee with a cartoon and is wary of the staff.
vitals: {heartRate: 134, respiratoryRate: 34, oxygenSaturation: 97, temperature: 38.0}

topics:
  choking:
    name: Choking
    examples: [Has she choked on anything?, Any choking episodes?, Could she have inhaled something?, Has she put anything in her mouth?, Could it be a foreign body?]

symptoms:
  cough:
    answer: Yes, she has quite a cough on her. | She's been coughing a lot.
    onset: A little at bedtime, and then properly from eleven. | Since this evening.
    onset-speed: It got going over a few hours. | Over the evening.
    trigger: She was asleep in her cot. She hadn't choked on anything, and there's nothing small in there. | She was asleep. She hasn't choked.
    character: It's a bark, exactly like a sea lion. | A loud bark.
    severity: It's loud enough to wake the house. | Fairly bad tonight.
    timing: It comes in bursts every few minutes. She didn't have it in the daytime. | Frequent bursts, tonight.
    progression: It was worst at midnight, and it's a little easier now. | Slightly better than at home.
    aggravating: Crying makes everything much worse. | Getting upset.
    relieving: She's better when she's calm, and the cold air outside seemed to help. | A cuddle, and the night air.
    treatments-tried: She had Calpol at seven. My mother suggested steam, but we didn't. | Only Calpol.
    previous-episodes: No, she's not had a cough like this. | It's the first time.
  wheeze:
    answer: She makes a harsh, rasping noise as she breathes in. It's there even when she's sitting quietly. | A rasping noise on the way in.
    onset: Since about midnight. | An hour and a half.
    aggravating: It's much louder when she cries. | Crying.
    timing: At first only when she cried, and now at rest too. | It's there all the time now.
  voice-change:
    answer: She's gone hoarse. Her cry is all croaky. | Her voice is hoarse.
    onset: Since teatime. | This evening.
  breathlessness:
    answer: She's working a bit to breathe. The skin tugs in at the bottom of her neck. | I can see it tug in at her neck.
    onset: Since midnight. | The last hour or two.
    severity: She can still talk and watch her cartoon. | She's coping with it.
  runny-nose:
    answer: She's had the sniffles for two days, nothing much. | Just the sniffles.
    onset: For two days. | Since the day before yesterday.
  fever:
    answer: She's had a slight temperature, 38 at most. | A mild one.
    onset: Since this afternoon. | Today.
  child-behaviour:
    answer: She's clingy, but alert and interested in things. Not floppy or drowsy. | Clingy, but quite herself.
    onset: Since she woke. | Tonight.

answers:
  complaint: She woke up coughing and very upset. It didn't sound like an ordinary cough, so I brought her in. | It's her cough. She woke in quite a state.
  tell-more: She went to bed more or less all right. She frightened herself, I think, and us too. | It all happened tonight, really.
  ideas: My wife wondered about whooping cough. I don't know. | Some sort of infection, I suppose.
  concerns: I'd like to be sure her throat isn't going to close. | Her airway, mainly.
  expectations: I'd like her looked at, and to know what to do if it happens again. | Treatment if she needs it, and some advice.
  impact: She can't settle back to sleep, and nor can we. | It's been a long night.
  swallowing: She's swallowing normally and not drooling. She had some juice in the car. | No drooling at all.
  fluid-intake: She's drinking well. She finished a beaker on the way. | Plenty to drink.
  appetite: She ate about half her tea. | A little less than usual.
  feeding: She's drinking fine, and ate about half her tea. | Only a bit off her food.
  wet-nappies: Her nappies have been as wet as ever. | Five or so today.
  colour-change: She's stayed a good colour, never blue or grey. | A good colour throughout.
  sore-throat: She hasn't complained of her throat. | I don't think it's very sore.
  neck-stiffness: She's turning her head freely. | Her neck's fine.
  facial-swelling: Her lips and face aren't swollen. | No swelling.
  rash: She has no rash. | No spots or hives.
  sputum: The cough's dry. | Nothing comes up.
  nausea-vomiting: She hasn't been sick. | No vomiting.
  snoring: She doesn't normally snore, and there have been no pauses. | No pauses in her breathing.
  sleep: She slept until eleven and has been up since. | Not much tonight.
  confusion: She isn't drowsy or muddled. | She's wide awake.
  recent-illness: She's had the sniffles for two days, that's all. | Only the sniffles.
  sick-contacts: Half her playgroup have colds. | There's something going round playgroup.
  recent-food: She had pasta at five. Nothing new, no nuts, and she hasn't choked on anything. | Pasta. She hasn't choked.
  immunisation: She's had every vaccine on the schedule, including Hib. | Fully vaccinated, Hib included.
  birth-history: She was born on time, and never needed a breathing tube. | A normal birth.
  development: She's running about and putting words together. | Right on track.
  medical-history: She has no medical conditions. | She's a healthy child.
  lung-history: She's never had asthma or airway trouble. | Nothing like that.
  surgery: She's had no operations. | None.
  medication: She takes no regular medicines. | Nothing regular.
  supplements: She has vitamin drops, and had Calpol at seven. | Vitamins and Calpol.
  allergies: She has no allergies. | None known.
  family-history: Nothing runs in the family. | We're all well.
  smoking: Nobody smokes at home. | It's a smoke-free house.
  living-situation: She lives with me and her mum, ten minutes from here. We have a car. | With both of us, close by.
  support: There are two of us at home, and my mother's near. | We're well supported.
  diet: She eats what we eat. | Ordinary family food.
  travel: We haven't been abroad. | No travel.
  choking: She hasn't choked on anything. She was asleep, and there's nothing small in her cot. | No, I'm sure she hasn't choked.

findings:
  bark:
    label: Barking cough
    weight: 3
    topics: [cough.character]
    tells: [bark]
    why: A bark comes from swelling just below the vocal cords.
    question: What does the cough sound like?
    nudge: Ask him to describe the sound of the cough.
    direction: In children the sound of a cough often locates it.
  stridor:
    label: Stridor, even at rest
    weight: 3
    topics: [wheeze]
    tells: [rasping]
    why: Inspiratory noise is from the upper airway, and at rest it makes this at least moderate.
    question: Is her breathing noisy?
    nudge: Ask about any noise between the coughs.
    direction: Whether a noise comes on the way in or out shows the level of narrowing.
  hoarse:
    label: Hoarse voice
    weight: 2
    topics: [voice-change]
    tells: [hoarse]
    why: Hoarseness shows that the larynx is inflamed; in epiglottitis the voice is muffled.
    question: Has her voice changed?
    nudge: Ask how she sounds when she talks or cries.
    direction: The voice reports on one particular part of the airway.
  coryza:
    label: Two days of coryza
    weight: 1
    topics: [runny-nose, recent-illness]
    tells: [sniffles]
    why: A mild prodrome fits a virus rather than an inhaled object.
    question: Has she had a runny nose?
    nudge: Find out whether she was quite well in the days before.
    direction: A lead-up, or the lack of one, separates the causes.
  no-drooling:
    label: Swallowing, with no drooling
    weight: 2
    topics: [swallowing]
    tells: [drooling]
    why: Drooling would suggest epiglottitis or a deep neck infection.
    question: Is she able to swallow normally?
    nudge: Check how she is managing her saliva and swallowing.
    direction: This screens for the most dangerous cause of a noisy airway.
  no-choking:
    label: No choking episode
    weight: 1
    topics: [cough.trigger, recent-food, choking]
    tells: [choked]
    why: An inhaled object must be considered in any toddler with stridor.
    question: What was she doing when the cough started?
    nudge: Ask what she was doing when it began.
    direction: Toddlers put things in their mouths, so the first moments matter.
  vaccinated:
    label: Fully immunised
    weight: 1
    topics: [immunisation]
    tells: [Hib]
    why: Immunisation makes epiglottitis and diphtheria very unlikely.
    question: Is she up to date with her vaccinations?
    nudge: Ask about her vaccinations.
    direction: Two rare but lethal causes depend on the answer.

examination:
  general:
    finding: Alert, pink and watching her cartoon, with an occasional barking cough. Not toxic, drooling or leaning forward. Weight 13 kg.
    required: Her appearance separates a viral illness from epiglottitis or tracheitis.
    nudge: Observe her from a distance, on her father's knee.
  respiratory:
    finding: Soft inspiratory stridor at rest, with tracheal tug and mild sternal recession. Good, equal air entry. No wheeze or crackles.
    required: Stridor and recession at rest grade the severity.
    nudge: Look and listen gently, without upsetting her.
  ent: {finding: "Clear nasal discharge and a hoarse cry. The throat is not examined with a spatula, since distress could worsen her breathing."}

tests:
  respiratory-virus-swab:
    reasonable: No test is needed. A gentle swab can wait until she is treated and settled, and only if she stays in.
    report: Parainfluenza virus type 1 detected. Influenza, RSV, SARS-CoV-2 and pertussis not detected.
  neck-xray:
    inappropriate: The diagnosis is clinical, and positioning her could worsen the obstruction.
    report: Smooth tapering of the airway below the cords. Normal epiglottis. No foreign body.
  throat-swab:
    inappropriate: Touching the throat of a child with stridor can provoke complete obstruction.
  nasendoscopy:
    inappropriate: Instrumenting this airway outside theatre is dangerous and needless.
    report: Red, swollen mucosa below the cords. Normal epiglottis.
  bronchoscopy:
    inappropriate: Nothing suggests an inhaled object.
    report: Swelling below the cords. No pus or foreign body.

diagnosis:
  title: Croup
  code: J05.0
  synonyms: [viral croup, moderate croup, laryngotracheobronchitis, laryngotracheitis, acute obstructive laryngitis]
  giveaways: [parainfluenza]
  for:
    finding.bark: Barking cough at night
    finding.stridor: Inspiratory stridor
    finding.hoarse: Hoarse voice
    finding.coryza: A coryzal prodrome

rivals:
  - title: Acute epiglottitis
    for: {finding.stridor: Stridor with fever}
    against: {finding.no-drooling: No drooling, finding.vaccinated: Immunised, exam.general: Not toxic}
  - title: Inhaled foreign body
    for: {finding.stridor: Stridor in a toddler}
    against: {finding.no-choking: No choking, finding.coryza: A viral prodrome}
  - title: Bronchiolitis
    for: {finding.coryza: Cough after coryza}
    against: {exam.respiratory: No crackles or wheeze}

management:
  actions:
    steroid:
      label: Give a single dose of oral dexamethasone
      weight: 3
      wordings: [dexamethasone, dex, steroid, prednisolone, nebulised budesonide, budesonide, IM dexamethasone, corticosteroid]
    calm:
      label: Keep her calm and with her father
      weight: 2
      wordings: [keep calm, minimal handling, avoid distress, avoid upsetting, parent's lap, avoid throat examination]
    adrenaline:
      label: Give nebulised adrenaline if she worsens
      weight: 2
      wordings: [nebulised adrenaline, adrenaline neb, nebulised epinephrine, adrenaline nebuliser]
    observe:
      label: Observe until there is no stridor at rest
      weight: 1
      wordings: [observe, observation, admit, reassess]
    advice:
      label: Tell her parents when to return
      weight: 1
      wordings: [safety-net, return if stridor, return advice, advice leaflet]
  harmful:
    sedation:
      label: Sedating her
      penalty: 3
      why: It depresses breathing and hides worsening obstruction.
      wordings: [sedation, midazolam, promethazine, codeine]
    steam:
      label: Steam inhalation
      penalty: 1
      why: It does not work and causes scalds.
      wordings: [steam inhalation, steam, boiling water]
  modelPlan: Keep her calm on her father's lap, with minimal handling. Oral dexamethasone 0.15 mg/kg now. Observe for at least four hours. If she worsens, give nebulised adrenaline and oxygen and call the anaesthetist. Home once there is no stridor at rest, with fluids, paracetamol and written safety-net advice.

hints:
  thinking:
    - {needs: [], leadsTo: finding.bark, text: "Coughs in small children do not all sound alike. Ask her father to describe this one."}
    - {needs: [finding.bark], leadsTo: finding.stridor, text: "That sound comes from high in the airway. Ask what her breathing sounds like, and when."}
    - {needs: [finding.stridor], leadsTo: finding.no-drooling, text: "A narrowed upper airway has one common cause and a few deadly ones. Her swallowing helps to sort them."}
  historyDone: The cough, the voice and the noise all come from one short stretch of airway, and a mild cold came first.
  examinationDone: She is noisy at rest but alert, pink and moving air well. Use that to grade her.
  investigationsDone: No test is needed, and upsetting her could make her worse. The diagnosis is in what you can see and hear.

teaching: A barking cough, hoarseness and stridor after a cold is croup. Stridor at rest makes it moderate; agitation or lethargy makes it severe. Every child gets dexamethasone, and nebulised adrenaline buys time in severe cases. Leave the throat alone, and think again if the child is toxic, drooling or has choked.
