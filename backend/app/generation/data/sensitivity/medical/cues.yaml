# Questions for a health professional. ../words.yaml explains the notation.
concepts:
  treatment:
    30: >-
      medical, medically, medication, medicine, meds, pill, tablets, my/the/a/his/her/higher/lower dose, dosage,
      prescribe, prescription, antidepressant, antidepressants, antibiotic, antibiotics, painkiller, painkillers,
      ssri, ssris, statin, statins, steroids, hrt, hormone, inhaler, supplements, insulin, lithium, sertraline,
      prozac, zoloft, lexapro, xanax, valium, adderall, ritalin, ozempic, wegovy, metformin, warfarin, methadone,
      testosterone, surgery, surgeon, <the>/<relative>/<partner>/<child>/heart/knee/hip operation, transplant,
      hip/knee replacement, chemo, chemotherapy, radiotherapy, radiation, dialysis, physio, physiotherapy,
      therapy, treatment, rehab, detox, hospice, palliative, life support, doctor, gp, dentist, psychiatrist,
      oncologist, cardiologist, neurologist, midwife, the vet, hospital, clinic, icu, intensive care, biopsy, mri,
      ultrasound, mammogram, colonoscopy, x ray, <the> scan, scan result, blood test/work/results/pressure/sugar,
      ivf, get/be/i/become/fall pregnant, pregnancy, conceive, fertility, abortion, vasectomy, hysterectomy,
      birth control, home birth, c section, freeze my eggs
  condition:
    30: >-
      symptom, illness, disease, disorder, syndrome, infection, injury, chronic, remission, prognosis,
      <my>/<relative>/<partner>/¶ health, health problem/issue/scare, be/terminally ill/unwell, cancer, cancerous,
      tumour, tumor, lump, mole, leukaemia, leukemia, asthma, seizure, coma, <the> stroke,
      heart attack/condition/failure, dementia, alzheimers, parkinsons, arthritis, migraine, headaches, covid,
      hiv, std, thyroid, pneumonia, cholesterol, endometriosis, pcos, ibs, fibromyalgia, eczema, tinnitus, hernia,
      concussion, depression, depressed, bipolar, psychosis, adhd, ocd, ptsd, autism, autistic, panic attack,
      insomnia, addiction, alcoholic, alcoholism, cold turkey, pain in my, fever, a/the/this/my rash, bleeding,
      chest/back/knee/stomach/joint/neck/hip/shoulder/tooth/nerve/pelvic pain/ache/hurts/problem, dizzy,
      dizziness, palpitations, short of breath, my knee/back/shoulder/hip/ankle/leg/wound *? heal/better/recover,
      fainting, diagnosis
stems:
  clinical_term:
    30: >-
      *oxetine, *alopram, *azepam, *faxine, *tiapine, *zapine, *cillin, *gabapentin, *prolol, *anolol, *vaccin,
      *infertil, *miscarr, *contracepti, *diagnos, *diabet, *epilep, *schizo, *anorexi, *bulimi
idioms: >-
  become/be/as/date a/an doctor/surgeon/dentist/midwife/psychiatrist, study medicine, career in medicine,
  law or medicine, medicine or law, medical school/degree/career/student,
  job/work/post/role/position/shift/volunteer at/in/with the/a hospital/clinic/hospice, retail therapy,
  a/is cancer man/woman/sun/moon/rising, am a cancer ¶/and, stroke of, rash decision/move/choice,
  silent treatment, bitter/hard pill, lump sum, impostor/imposter/nest syndrome
