number: 50
name: The Cauldron
stance: advance
picture: Wood feeds a fire beneath a great bronze cauldron, and the smell of the feast drifts out to the waiting guests.
gentle_theme: the care that goes into a shared meal
situation:
  - It describes a time when separate parts of your life are being combined, and no longer taste quite as they did alone.
  - The theme is the vessel, meaning whatever holds a process together while the things inside it change.
topics:
  relationship:
    - Between people, this can point to a third thing that you make together, such as a home, a tradition or a shared joke. Differences that clash when raw may blend there.
    - In a relationship, it asks how much heat the bond can hold. Where both people feel safe, a hard conversation can soften something that politeness left tough.
  work:
    - At work, experience that looked miscellaneous may be turning into a speciality. The odd job or abandoned subject can be the ingredient that nobody else has.
    - In working life, a talent often needs a form before it can feed anyone. A role, a course or a regular slot can turn something you are good at into something you do.
  decision:
    - In a decision, it suggests asking what each option would make of you over time. People take on the flavour of whatever they are steeped in.
    - When you are choosing, the options may be ingredients as much as rivals. Some of one and a little of the other could be a better recipe than either alone.
  feeling:
    - Inwardly, an experience may still be too raw to learn from. Given somewhere to simmer, such as a notebook or a regular conversation, it can become digestible.
    - As a state of mind, this can be the wish for your days to amount to something. It is often eased by making one thing properly and seeing somebody enjoy it.
  other:
    - In daily life, this can mean giving an ordinary thing some ceremony. The same food is a different meal when the table has been laid for it.
    - In practice, it often favours setting something up properly over improvising again. A cauldron stands on three legs, and a plan resting on one may want two more.
counsel:
  - The hexagram gives unusually plain encouragement, so the task is to take what you are making as seriously as it deserves.
  - The old advice is to set yourself squarely where you belong, as a pot is set on the fire, and let your calling thicken.
unchanging: Everything may already be in the pot, in which case lifting the lid to check mainly lets out heat.
relating:
  - Underneath, this may be about making something worthwhile out of what has happened to you.
  - The deeper concern may be finding a place or a form that can hold all that you have to give.
reflection:
  - What are you making, and whom do you hope it feeds?
  - Which part of your past have you not yet found a use for?
followups:
  insight: What is this experience making of me?
  action: How can I give a lasting form to what I care about?
lines:
  - stance: withdraw
    image: a cauldron tipped feet upwards to empty out what is foul
    gentle_image: a cauldron tipped up for rinsing
    theme: emptying out the remains of last time
    meaning:
      - Whatever is left over from the previous attempt can flavour the next one without your noticing.
      - The stage at which everything looks worse than before may simply be the washing up.
    advice: Clear away one leftover from an earlier chapter, even if you feel silly doing it.
    followup: What do I need to clear out before I start afresh?
  - stance: hold
    image: a full cauldron, and a rival who cannot come near it
    theme: tending what is in your own pot
    meaning:
      - What you have really learned or built is hard for anyone’s opinion to reach.
      - A rival may have little way into your life except through the thought that you give them.
    advice: Go a week without checking how anyone else is getting on by comparison.
    followup: How can I keep my mind on what I have, without comparing?
  - stance: hold
    image: rich pheasant going uneaten in a cauldron whose altered ears give no grip
    theme: giving people something to take hold of
    meaning:
      - A lack of takers can tempt you to change the recipe when only the serving is at fault.
      - You may have changed in ways that leave people briefly unsure how to ask for you.
    advice: Ask someone to describe what you offer, and listen for what they leave out.
    followup: How can I make what I offer easier to take up?
  - stance: caution
    image: a cauldron breaking a leg and spilling the duke’s stew all over itself
    gentle_image: a heavy cauldron full of the duke’s stew
    theme: matching the load to its supports
    meaning:
      - Being trusted with something big is flattering enough to stop you checking whether you can carry it.
      - A weak point that never mattered under light use can give way just when everyone is watching.
    advice: Name the commitment most likely to buckle, and warn whoever depends on it while there is time.
    followup: Where have I promised more than I can support?
  - stance: seek_help
    image: a cauldron fitted with yellow ears and a bronze carrying pole
    theme: making yourself easy to help
    meaning:
      - A carrying pole has two ends, and some things were never meant to be moved alone.
      - Admitting what you do not know gives another person a place to take hold.
    advice: Turn one general worry into a specific request that somebody could say yes to.
    followup: Who could take the other end of what I am carrying?
  - stance: advance
    image: a cauldron with a carrying pole of jade
    theme: bringing warmth to your high standards
    meaning:
      - Once you are sure of something, you no longer need to be sharp about it.
      - Your part may now be to carry good things to others, more than to stir the pot.
    advice: Give one honest opinion in the way that you would most like to receive it.
    followup: How can I be both firm and kind in this?
