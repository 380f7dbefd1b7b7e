number: 30
name: The Clinging
stance: hold
picture: One flame rises above another, each lighting up the room and each holding fast to the wood that it lives on.
gentle_theme: the people and things that give you warmth
situation:
  - It describes a time of seeing vividly, when whatever your attention settles on stands out and the rest falls into shadow.
  - The theme is dependence, of the ordinary kind by which everything bright draws on something other than itself.
topics:
  relationship:
    - Between people, this treats needing someone as natural and asks about the manner of it. Logs burn best close together with a little air between them, and attachments can be similar.
    - In a relationship, it can mean seeing and being seen more exactly than before. Some of the glow around another person may turn out to be your own light, reflected.
  work:
    - At work, this can describe enthusiasm that is producing plenty of light and using plenty of wood. It may be worth knowing which tasks restock the pile and which only burn it.
    - In working life, it often favours making things visible through a draft, a diagram or a clear account. Talent tends to flicker until it has a definite subject to fasten on.
  decision:
    - In a decision, each option ties you to something, including the one that looks like independence. The useful comparison may be between the things you would be relying on.
    - When one choice dazzles, the others can be hard to see at all. Looking again on a dull morning may show which of them gives a light you could read by.
  feeling:
    - Inwardly, this can be a mind that catches on whatever is nearest and burns there. It is often easier to offer it different fuel than to order it to stop.
    - With feelings, it distinguishes heat from light. The same intensity that makes a mood hard to sit beside can show you, quite precisely, what you are attached to.
  other:
    - In daily life, this can point to the people and arrangements that keep your lamps lit. They tend to go unnoticed for exactly as long as they are working.
    - In practical matters, it may simply call for a better look. Something that has been looming in the half-light often has edges and a size once it is laid out.
counsel:
  - The hexagram pairs its fire with the raising of a cow, suggesting that brilliance lasts when something placid and regular goes with it.
  - The book’s model here is daylight, which keeps going by rising again each morning and falls on the awkward corners too.
unchanging: You may already see this clearly enough, and the remaining task is to keep that clarity alight on ordinary days.
relating:
  - Underneath, this may be about what you have attached yourself to, and how much of your warmth comes from it.
  - In the background there may be a wish to see the matter plainly, and to be plainly seen in it.
reflection:
  - What keeps you alight, and how well are you looking after it?
  - What lies just outside the circle of your attention?
followups:
  insight: What do I depend on more than I admit?
  action: How can I keep my enthusiasm burning at a rate that lasts?
lines:
  - stance: hold
    image: footsteps crossing this way and that
    theme: getting your bearings before you begin
    meaning:
      - Early signals tend to be mixed, and the loudest of them is not always the one to follow.
      - Other people’s hurry is catching, and it can set your direction before you have picked one.
    advice: Before you look at any messages tomorrow, write down the one thing that the day is for.
    followup: How can I begin this with a collected mind?
  - stance: advance
    image: a yellow glow, spread evenly over everything
    theme: bringing an even warmth to things
    meaning:
      - If you are used to blazes, something that is simply going well can be mistaken for lukewarm.
      - Things show their true colours in a moderate light, so this is a good state to act from.
    advice: Take the next step at a level of effort that you could happily repeat tomorrow.
    followup: How can I make the most of a calm, clear spell?
  - stance: caution
    image: someone under a sinking sun, with a clay jar they might drum on
    gentle_image: someone with a clay jar they might drum on
    theme: enjoying the light that remains
    meaning:
      - Missing something in advance can take you away from it while it is still here.
      - When one phase is closing, it is easy to talk yourself into thinking that everything is.
    advice: Mark what has been good in this with a meal, a song or a word of thanks.
    followup: How can I enjoy this phase without needing it to last?
  - stance: caution
    image: a fire that comes all at once, blazes and is thrown aside
    gentle_image: a fire flaring in the hearth
    theme: letting a flare subside before acting
    meaning:
      - Intensity feels like proof that something matters, though straw burns brighter than oak.
      - What is said or promised at full blaze can outlast the feeling by a long way.
    advice: Give the impulse three days, and see how much of it is still warm.
    followup: How can I keep a sudden surge from deciding things for me?
  - stance: hold
    image: tears pouring down amid sighs
    gentle_image: someone letting their feelings show
    theme: letting sorrow have its say
    meaning:
      - Tears often arrive when the effort of not knowing something is finally given up.
      - Grief can look like a setback from outside while it is doing the work of mending.
    advice: Make some unhurried room for the sadness, with someone kind nearby if you would like that.
    followup: What do I need to let myself grieve?
  - stance: advance
    image: a campaign for the king that strikes the chiefs and spares the ranks
    gentle_image: an envoy of the king acting with restraint
    theme: tackling only the main cause
    meaning:
      - A bright light shows every flaw at once, though most of them are only following a leader.
      - A correction is more readily accepted when it is clear where it stops.
    advice: List what is wrong, circle the item that gives rise to the others, and start there.
    followup: Which one change would let me leave the rest alone?
