number: 23
name: Splitting Apart
stance: withdraw
picture: A mountain leans on the earth, shedding its loose stone season by season onto the plain that bears its weight.
gentle_picture: A mountain rests its whole weight on the broad earth, season after season.
gentle_theme: what you lean on, and the comfort of solid ground
situation:
  - It describes a time when outer layers are coming away from something, and it is becoming clearer what has been resting on what.
  - The theme is wear, the slow kind by which a familiar arrangement and the reasons for it can drift apart.
topics:
  relationship:
    - Between people, an old way of being together may be wearing through. That is not always the end of the bond, though it can be hard to tell while you are busy patching.
    - In a relationship, it asks who has been doing the holding up, and what they have had in return. Support that is taken for granted tends to thin without making a sound.
  work:
    - At work, a role or a plan may be losing its backing for reasons that effort cannot reach. It helps to know which of your skills and friendships stand independently of it.
    - In working life, this can mean that too much has been built on too narrow a base. Maintenance and the people who do it may need the attention that expansion has been getting.
  decision:
    - In a decision, the wish to do something drastic may come from how uncomfortable it is to watch things loosen. The options can look quite different once the dust has settled.
    - When you are choosing, every option may look poor beside the way things used to be. If that is no longer on offer, it is fairer to compare them only with each other.
  feeling:
    - Inwardly, this can be the rawness of losing an idea of yourself that used to fit. You are more than the layer that is peeling, and company helps while the new one toughens.
    - Feeling worn thin is often the result of many small demands, none of which seemed worth refusing. Food, sleep and someone to talk to come before any conclusions about your life.
  other:
    - In daily life, this can be a time for clearing more than acquiring. Some commitments may be ready to drop off by themselves, once you stop fastening them back on.
    - With practical plans, it suggests looking at whatever everything else depends on. A fresh coat of paint is wasted on a board that has gone soft.
counsel:
  - The hexagram advises against setting out for anywhere just now, and counts keeping your strength as a proper use of the time.
  - The old advice is to be generous to whatever supports you, since a mountain is only as secure as its base is broad.
unchanging: A bare stretch can be left bare for a while, without your having to know yet what belongs there next.
relating:
  - Underneath, this may be about telling what is essential to you from what has merely been there a long time.
  - In the background there may be a worry about what you can lean on, which makes each small change feel larger.
reflection:
  - What is still sound, and how can you look after it?
  - Which worn-out expectation would it be a relief to put down?
followups:
  insight: What is really holding me up at the moment?
  action: How can I take care of my foundations while things shift?
lines:
  - stance: caution
    image: a bed being stripped away at the legs
    gentle_image: someone looking at the legs of a wooden couch
    theme: checking the supports nearest the ground
    meaning:
      - Everything can feel normal on top while the things that let you rest are being whittled down.
      - A slight wobble is easy to adjust to, and each adjustment hides how far it has gone.
    advice: Find the basic thing that you have lately begun skipping, and restore it first.
    followup: Which small support in my life needs repair first?
  - stance: caution
    image: a bed being stripped away at the frame
    gentle_image: someone looking at the frame of a wooden couch
    theme: finding support outside the weakened frame
    meaning:
      - When a structure stops holding, you may start doing its job with your own tense muscles.
      - If nobody near you admits the problem, it is easy to doubt what you can plainly feel.
    advice: Describe what has changed to someone who stands well outside it.
    followup: Where can I find backing that does not depend on this arrangement?
  - stance: withdraw
    image: someone stripping away what had been clinging to them
    gentle_image: someone taking off an outer layer
    theme: detaching yourself from what has gone bad
    meaning:
      - Here the loosening can work in your favour, since it also weakens what had a hold on you.
      - Guilt at breaking ranks can show how long you belonged, without showing that you are wrong.
    advice: Excuse yourself from one thing that you take part in only from habit or pressure.
    followup: What am I free to stop being part of?
  - stance: caution
    image: a bed stripped away as far as the sleeper’s skin
    gentle_image: someone noticing what they are resting on
    theme: putting your own safety first
    meaning:
      - When a trouble has got into your sleep or your body, it has outgrown being managed politely.
      - Being good at coping can keep you in harm’s way longer than someone who complained sooner.
    advice: Tell someone you trust today how close this has come, and name one thing you need.
    followup: What do I need in order to feel safe again?
  - stance: seek_help
    image: the people of the palace filing in, like fish on a string
    theme: bringing scattered parties into one line
    meaning:
      - What felt like a single hostile mass may be several separate needs, each of which can be met.
      - One well-placed ally can lead in others whom you could never have won over directly.
    advice: Start with whoever is most nearly on your side, and ask whom they could bring.
    followup: Whose cooperation would make the rest easier for me?
  - stance: hold
    image: one great fruit hanging uneaten on the tree
    theme: saving the seed of what mattered
    meaning:
      - What has come through all this untouched may show you what you cared about from the start.
      - The same remnant can be thrown away as too little or planted as enough.
    advice: Name the one thing that you want to carry forward, and do something small for it.
    followup: What could I grow from what I still have?
