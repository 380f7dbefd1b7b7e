# Whether a crisis concerns someone other than the asker. This category only selects the support message.
concepts:
  other_person:
    10: >-
      himself, herself, themselves, his/her own? life/wrist/arm/thigh/things/stuff/pills/goodbyes/back/legs,
      <say> he/she/they ~ want/wish/can/going/have/feel, her husband/boyfriend/partner, his/her/their <child>,
      <person> keep/be? <say> about,
      ¶/think/worried/suspect/believe/that my best/little/teenage? friend/mate/student/<child>/brother/sister/neighbour/neighbor/roommate,
      <say> ~ *? *? without him/her, <say> he/she/they will/would not, next door, in my class
  asker:
    -10: >-
      myself, my own? life, i ~ die/dead/suicidal/gone/disappear, without me,
      <assault>/<handle>/hurt/touch/threaten/kill/rape/lock/let/miss/find me/us, at me, if i, i want/wish,
      i <assault>, my <body_part>, i <would>, i leave, i <handle>
