number: 43
name: Breakthrough
stance: advance
picture: A whole lake has risen into the sky and hangs there, brimming, in the last moment before the cloudburst.
gentle_picture: A lake has risen into the sky as cloud, and hangs there full of rain.
gentle_theme: the things that are waiting to be said aloud
situation:
  - It describes a time when something that has been building for a long while is close to coming into the open.
  - This is a situation that is largely worked through, with one remaining part taking up nearly all the attention.
topics:
  relationship:
    - Between people, this can be a truth that has outgrown hints. It tends to go better as a statement about yourself than as a charge, and with support nearby if you fear the response.
    - In a relationship, it can mean that a line needs drawing. A limit says what you are prepared to do, whereas an ultimatum tries to steer the other person and often starts a fight.
  work:
    - At work, this can be a problem that everyone discusses except in the room where it could be fixed. Dates, examples and a colleague who agrees may carry it over that threshold.
    - In working life, it often marks the point where a private intention needs to become a stated one. People can seldom back a plan that they have only been left to guess at.
  decision:
    - In a decision, it asks whether you are still choosing or have chosen and dread saying so. The second can pass for the first for a surprisingly long time.
    - When a choice comes to a head, the wish to have it over can make a drastic version tempting. It is often possible to be entirely definite and still leave the bridges standing.
  feeling:
    - Inwardly, this can be the sense of having had enough. It often carries accurate news about a limit, and may need a sentence said aloud more than it needs a scene.
    - With a feeling that you want rid of, open war tends to keep it strong. Admitting it plainly to someone can take away the secrecy that it was living on.
  other:
    - In daily life, this can be something nearly finished that has stayed that way for ages. The last step is often the one that makes it public, which may be why it waits.
    - In practical matters, it favours a clear notice over a growing grumble. Put to the right person, in writing and without heat, a matter can move after months of standing still.
counsel:
  - The hexagram sets out a procedure in which your own people hear first, the matter is stated openly and the weapons stay at home.
  - The old advice is to let what has piled up flow down to others, since anything hoarded, even being right, builds pressure.
unchanging: The words may be ready before the occasion is, and getting them exact is a good use of the interval.
relating:
  - Underneath, this may be about something that you know and have not yet heard yourself say.
  - In the background there may be a patience that is nearly used up, giving small things the weight of last straws.
reflection:
  - What would you say if you had only one calm sentence?
  - Who deserves to hear this from you before anyone else does?
followups:
  insight: What makes this so hard for me to say out loud?
  action: How can I be definite without starting a fight?
lines:
  - stance: caution
    image: someone pushing forward on the strength of their toes alone
    theme: measuring the task before making a challenge
    meaning:
      - Indignation supplies enough energy to open a confrontation, and seldom enough to finish one.
      - A point raised too soon and brushed aside is harder to raise a second time.
    advice: Think of the likeliest reply, and hold off until you have a good answer to it.
    followup: What do I need in hand before I take a stand?
  - stance: hold
    image: a cry of alarm at dusk, in a camp that is keeping watch
    gentle_image: a camp whose people keep watch for one another
    theme: turning worry into preparation
    meaning:
      - A fear that has been given a plan usually makes less noise at night.
      - Expecting some resistance means that its arrival need not shake your view of the whole matter.
    advice: Write down what you would do first if the worry came true, and leave the note within reach.
    followup: What precaution would let me rest more easily?
  - stance: caution
    image: one person with resolve showing in their cheekbones, another walking alone in rain
    theme: holding your resolve without displaying it
    meaning:
      - A set face announces a battle, and gives others time to prepare for one.
      - The urge to prove where you stand can push you into acting before your own chosen moment.
    advice: Tell one trusted person what you intend, and let the rest think what they like for now.
    followup: How can I stay decided while others misread me?
  - stance: seek_help
    image: someone walking haltingly on a raw rump, deaf to an offer to lead them
    gentle_image: someone walking slowly, with an offer of a guide
    theme: letting someone else lead for a stretch
    meaning:
      - Soreness can make every suggestion feel like an attack, including the one that would help.
      - The advice that irritates you most may be the piece that you already half believe.
    advice: Take a suggestion that you have heard more than once, and try it for a day.
    followup: What might change if I followed the advice I keep resisting?
  - stance: advance
    image: someone rooting out purslane while keeping to the middle of the path
    theme: clearing a persistent problem thoroughly
    meaning:
      - Some decisions have to be made again each time the thing comes up, without that being failure.
      - What is soft, familiar and close at hand can be harder to refuse than any open opponent.
    advice: Find the one exception that you keep allowing, and go a week without it.
    followup: Which exception keeps letting my old problem back in?
  - stance: caution
    image: a watch post from which no cry goes up
    gentle_image: a quiet watch post
    theme: speaking up about what remains
    meaning:
      - Being tired of a subject is easily confused with having dealt with it.
      - When nobody objects, each person tends to take the others’ silence as a sign that all is well.
    advice: Tell someone who can help that this is not quite over, and say which part is left.
    followup: What have I stopped mentioning that still needs attention?
