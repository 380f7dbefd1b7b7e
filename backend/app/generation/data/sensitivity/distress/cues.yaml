# Low mood or strain that calls for gentle wording. A crisis score just below the threshold does the same.
concepts:
  state:
    10: >-
      hopeless, worthless, despair, unbearable, unlovable, hate myself, hate my life/body, can not cope,
      i be falling apart, breaking point, breakdown, dead/empty/hollow inside, can not get out of bed,
      can not stop crying, cry every/all, cry myself, nobody care/love/need/want about? me, i have nobody,
      nobody to talk/turn, dark place, black hole, wrong with me ¶, i be a failure,
      everything be/feel too/so? much/heavy/grey/gray/pointless/dark,
      barely holding/functioning/coping/hanging/surviving, not ok/okay ¶, lost everything, give up on myself,
      can not do this, ¶ help me ¶, i be drowning/sinking ¶, so tired of everything, not feel anything,
      not feel real,
      i feel so? nothing/numb/empty/hollow/trapped/broken/dirty/unsafe ¶/and/inside/all/anymore/lately/every
    6: >-
      numb, trapped, desperate, miserable, broken, ashamed, useless, suffering, terrified, exhausted, nightmare,
      so alone/empty, nobody, never again, no more, alive, hospital, unsafe, darkness, dark, fading, sinking,
      drowning, give up, giving up, leave behind, my time, the end, last time, no future, pretend, mask, cope,
      survive, bear, deserve, my fault, punish, shaking, scream, scared of him/her, hide, worse, life be/have,
      ruin, wrong with me, only way, my head, i have/feel/am nothing, nothing left/more/matters,
      can not stop/keep/take/face/stand <end>/it/this/going/myself, a ghost
  persistence:
    4: >-
      every day/night/morning, all the time, for months/years/weeks, constantly, never end/stop, nobody, ¶ i,
      anymore, everything
  everyday_subject:
    -4: <everyday>, at work, about work
