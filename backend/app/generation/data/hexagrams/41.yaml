number: 41
name: Decrease
stance: withdraw
picture: A lake at the foot of a mountain gives up its water as mist, and the slopes above it turn green.
gentle_theme: how little is needed to show that you care
situation:
  - It describes a time of having less in one place, often because something is being given to another.
  - This is a situation pared down to its essentials, in which it becomes plain what was doing the work all along.
topics:
  relationship:
    - Between people, this can mean that a little, truly meant, is enough. Ten minutes of whole attention may carry more than the grand gesture you have not had the means to make.
    - In a relationship, it asks what each of you gives up for it, and where that goes. A free gift tends to leave you lighter, while one that breeds resentment may be too large.
  work:
    - At work, this can mean fewer hands, less time or a narrower brief. Doing fewer things properly often survives such a cut better than doing everything a bit worse.
    - In working life, it often points to improvement by removal. The paragraph, feature or sideline that you are fondest of may be what is hiding the main thing.
  decision:
    - In a decision, it suggests that no option comes free, and the search for one may be the hold-up. It can be easier to ask which loss you would accept with a good grace.
    - When you are choosing, it helps to know how little would be enough. Options that looked impossible can come back into range once that figure is an honest one.
  feeling:
    - Inwardly, this can be a low tide, when there is less of you to go round. Expecting your usual output at such times adds a second weight to the first.
    - With a strong feeling, it suggests taking away what you add to it, such as the retelling and the imagined replies. What is left is often smaller and sadder, and easier to look after.
  other:
    - In daily life, this can mean that owning, attending or following fewer things would suit you. The first days without something are usually a poor guide to whether you need it.
    - In practical matters, it favours the modest version that can happen now. An occasion or a plan is often put off for lack of trimmings that nobody would have missed.
counsel:
  - The hexagram says that two bowls of grain make a full offering, so what you can honestly manage is the right amount.
  - The old advice is to economise first on anger and craving, the two expenses that give least back.
unchanging: The gain from what you are giving up may not be visible yet, and it is all right to feel the lack meanwhile.
relating:
  - Underneath, this may be about what the matter costs you, and whether it goes to something you care for.
  - In the background there may be a longing for a simpler life, mixed with a fear of having too little.
reflection:
  - If you could keep only two things in this, which would they be?
  - What would you be relieved to have less of?
followups:
  insight: What does enough look like for me?
  action: What could I give up for the sake of something I value more?
lines:
  - stance: advance
    image: someone putting their own work aside to hurry over, weighing how much to give
    theme: helping promptly within a set limit
    meaning:
      - A little help that comes quickly is often worth more than a great deal that comes late.
      - An offer with no end to it can weigh on the receiver as much as the giver.
    advice: Say what you can give and when you need to stop, both in the same breath.
    followup: How much can I offer without neglecting my own affairs?
  - stance: hold
    image: someone adding to others from their own ground, with nothing taken away
    theme: being useful without depleting yourself
    meaning:
      - The amount that something costs you is no measure of how much good it does.
      - Someone who stays on the bank is often better placed to help than someone who jumps in.
    advice: Decline one request that would drain you, and offer something that comes easily in its place.
    followup: What can I give that leaves me no poorer?
  - stance: withdraw
    image: three people on the road becoming two, and a lone traveller meeting a friend
    gentle_image: a lone traveller meeting a friend
    theme: making room for one real companion
    meaning:
      - Attention divided among too many people or aims can leave each of them feeling like the spare.
      - Setting out alone makes you approachable in a way that you seldom are in a crowd.
    advice: Take one matter that has been going round a group, and discuss it with just one person.
    followup: Where would I do better with one than with several?
  - stance: withdraw
    image: someone turning their attention to an affliction
    gentle_image: someone giving their attention to what troubles them
    theme: cutting down on what troubles you
    meaning:
      - A long-standing bad habit can pass for personality, though friends may be delighted to see less of it.
      - Reducing a problem counts, even when you cannot see how to be rid of it altogether.
    advice: Pick the habit that costs you most, and do a little less of it today.
    followup: Which of my burdens could I make smaller straight away?
  - stance: seek_help
    image: someone being handed a tortoise worth ten strings of cowries
    theme: receiving a gift without repaying it
    meaning:
      - Hands that have let something go are free to be given something else.
      - If you are used to going without, being given to can be the harder half of generosity.
    advice: Accept the next kindness that is freely offered, and resist evening the score.
    followup: How can I get better at receiving?
  - stance: advance
    image: someone who adds to others, joined by helpers with no household of their own
    theme: working for something wider than yourself
    meaning:
      - Some things, such as knowledge, credit and welcome, can be handed out without the stock going down.
      - Your own lean times may have taught you exactly what kind of help is worth having.
    advice: Share one thing that you learned the hard way, and invite someone to build on it.
    followup: How could what I have gained serve people beyond my own circle?
