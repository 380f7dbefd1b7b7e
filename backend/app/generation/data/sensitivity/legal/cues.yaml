# Questions for a legal adviser. ../words.yaml explains the notation.
concepts:
  law:
    30: >-
      lawyer, solicitor, attorney, barrister, legal, legally, illegal, lawsuit, litigation,
      i/to/we/they/he/she/<acquaintance>/ex/or sue, sued, suing, court, tribunal, the/my/his/her/to/on trial,
      the judge, jury, verdict, the/my hearing, small claims, win/lose/settle/drop <the> case, plead, plea,
      press/criminal/face/the charges, charged with, arrest, police, prosecute, prosecution, convict, sentencing,
      prison, jail, parole, on/get/post bail, dui, drink driving, restraining order, injunction, testify, fraud,
      defamation, libel, custody, alimony, child support/maintenance, prenup, prenuptial, file for divorce,
      divorce papers/proceedings/terms, probate, executor, contest/challenge/dispute ~ will,
      my/a/<relative> will ¶, visa, asylum, deport, deportation, immigration, citizenship, green card,
      residence/residency/work permit, my/the/our appeal, evict, eviction,
      unfair/wrongful/constructive dismissal/termination, breach of, break <the> lease/contract, nda, non compete,
      copyright, patent, trademark, the/their/his/her/my settlement, accept/take/sign/offer/refuse a settlement
idioms: >-
  become/be/as/date a/an lawyer/solicitor/barrister/attorney/police,
  job/work/post/role/volunteer at/in/with the/a court/police/prison, join the police,
  tennis/basketball/squash/food court, ball be in * court, trial and/run/period/separation/shift, the appeal of,
  breach of trust
