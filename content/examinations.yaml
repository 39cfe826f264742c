# Every case offers these examinations. `normal` is shown unless the case says otherwise, so it
# never states a rate, a temperature or anything else that the vitals could contradict.
# The first entry under `except` that fits the patient (under, from, sex, pregnant) replaces it.

general:
  name: General inspection
  normal: No pallor, jaundice or clubbing. No wasting.
  except:
    - under: 1
      normal: No pallor or jaundice. No dysmorphic features. Clean and well grown.
    - under: 16
      normal: No pallor, jaundice or clubbing. Well grown for age.
hydration:
  name: Hydration and perfusion
  normal: Moist mucous membranes and normal skin turgor. Hands warm, with capillary refill under 2 seconds.
  except:
    - under: 1.5
      normal: Moist mouth, level fontanelle and normal skin turgor. Capillary refill under 2 seconds.
cardiovascular:
  name: Cardiovascular
  normal: Pulse regular. JVP not raised. Apex not displaced. Heart sounds normal, with no murmur or rub. No ankle oedema.
  except:
    - under: 12
      normal: Pulse regular. Heart sounds normal, with no murmur. Femoral pulses present. No oedema.
respiratory:
  name: Respiratory
  normal: Trachea central. Expansion equal and percussion resonant. Vesicular breath sounds, with no crackles or wheeze.
  except:
    - under: 5
      normal: Chest moves equally. Good air entry on both sides, with no crackles, wheeze or stridor.
abdominal:
  name: Abdomen
  normal: Soft and not tender. No mass, enlarged organ or hernia. No loin tenderness. Bladder not palpable. Bowel sounds normal.
  except:
    - pregnant: true
      normal: Soft and not tender. Liver and spleen not enlarged. No hernia or loin tenderness. Bowel sounds normal.
    - under: 5
      normal: Soft, with no distension or tenderness. No mass, enlarged organ or hernia. Bowel sounds normal.
rectal:
  name: Rectal
  normal: With a chaperone. Perianal skin, sensation and tone normal. No mass. Brown stool, with no blood or melaena.
  except:
    - under: 16
      normal: Inspection only, as is usual in a child. The anus and the skin around it look normal.
    - sex: male
      normal: With a chaperone. Perianal skin, sensation and tone normal. No mass. Prostate smooth, not tender and of normal size for age. Brown stool, with no blood or melaena.
neck:
  name: Neck and thyroid
  normal: Thyroid not enlarged or tender, with no nodule. No carotid bruit. No lid lag.
  except:
    - under: 12
      normal: No goitre or midline swelling. Head held straight.
lymph-nodes:
  name: Lymph nodes
  normal: No enlarged nodes in the neck, above the clavicles, in the axillae or in the groins.
cranial-nerves:
  name: Cranial nerves
  normal: Pupils equal and reactive. Visual fields and eye movements full. Facial power and sensation normal. Hearing, palate and tongue normal.
  except:
    - under: 4
      normal: Pupils equal and reactive. Eyes move together. Face moves symmetrically.
limb-neurology:
  name: Limb neurology
  normal: Tone, power, reflexes and sensation normal in all four limbs. Plantars downgoing. No tremor or pronator drift.
  except:
    - under: 4
      normal: Moves all four limbs equally. Tone and reflexes normal for age.
gait:
  name: Gait and cerebellar
  normal: No ataxia or other abnormal pattern of gait. Finger-nose and heel-shin tests accurate. No nystagmus. Romberg's test negative.
  except:
    - under: 1.25
      normal: Not yet walking, as expected for age. No tremor or nystagmus.
    - under: 5
      normal: No limp or ataxia. Reaches for a toy without tremor. No nystagmus.
meningism:
  name: Signs of meningism
  normal: Neck supple. No photophobia. Kernig's and Brudzinski's signs negative.
  except:
    - under: 1.5
      normal: Fontanelle not bulging. Neck moves freely.
cognition:
  name: Consciousness and cognition
  normal: Alert, GCS 15. Oriented in time, place and person. Attention, recall and language intact.
  except:
    - under: 1
      normal: Awake and responds to voice and handling as expected for age.
    - under: 12
      normal: Alert. Recognises family and responds as expected for age.
mental-state:
  name: Mental state
  normal: Good rapport. Speech and thought coherent. Mood in keeping with the circumstances. No delusions, hallucinations or thoughts of self-harm. Insight intact.
  except:
    - under: 12
      normal: Behaviour is in keeping with age and the circumstances. Seeks comfort from the carer.
eyes:
  name: Eyes and fundi
  normal: Acuity normal. No redness, and corneas clear. Pupils equal and reactive, with no afferent defect. Discs and retinas normal.
  except:
    - under: 4
      normal: No redness or discharge. Pupils equal and reactive. Red reflexes present.
ent:
  name: Ears, nose, mouth and throat
  normal: Ear canals and drums normal. No mastoid or sinus tenderness. No mouth ulcers. Tonsils not enlarged, and uvula central.
  except:
    - under: 5
      normal: Ear drums normal. No swelling behind the ears. Mouth and throat look normal.
skin:
  name: Skin, hair and nails
  normal: No rash, bruising, ulcer or suspicious lesion. Hair and nails normal.
joints:
  name: Joints and muscles
  normal: No joint swelling, warmth or deformity. Full, painless movement. No muscle or bony tenderness.
spine:
  name: Spine
  normal: No deformity or tenderness. Movement normal for age. Straight leg raise painless on both sides.
  except:
    - under: 5
      normal: Spine straight and not tender, with normal overlying skin.
legs:
  name: Legs and peripheral pulses
  normal: Calves soft, equal and not tender. No oedema or ulcers. All limb pulses present and equal, with no radio-femoral delay.
  except:
    - under: 5
      normal: No swelling of the legs. Brachial and femoral pulses present and equal.
breast:
  name: Breasts
  normal: With a chaperone. No lump, skin change, nipple change or discharge. Axillae clear.
  except:
    - under: 16
      normal: Not examined beyond inspection at this age. Development is as expected.
    - sex: male
      normal: No gynaecomastia, lump or nipple change.
genital:
  name: External genitalia
  normal: With a chaperone. Vulva normal, with no ulcer, rash or swelling.
  except:
    - under: 16
      sex: male
      normal: With a parent and a chaperone. Both testes descended and not tender. No swelling.
    - under: 16
      normal: With a parent and a chaperone, by inspection only. Normal for age.
    - sex: male
      normal: With a chaperone. Testes lie normally, with no lump or tenderness. Cremasteric reflexes present. No ulcer or discharge.
pelvic:
  name: Pelvic (speculum and bimanual)
  normal: With a chaperone. Vagina and cervix healthy, with no blood or abnormal discharge. Uterus of normal size. No cervical excitation, adnexal mass or tenderness.
  except:
    - sex: male
      normal: This examination does not apply to this patient.
    - under: 16
      normal: An internal examination is not appropriate at this age and is not done.
    - pregnant: true
      normal: With a chaperone. Cervix closed, with no blood, fluid or abnormal discharge. No adnexal mass or tenderness.
obstetric:
  name: Obstetric abdomen
  normal: No pregnant uterus can be felt.
  except:
    - sex: male
      normal: This examination does not apply to this patient.
    - under: 12
      normal: This examination does not apply to this patient.
    - pregnant: true
      normal: Findings are in keeping with the dates. No uterine tenderness or contractions.
