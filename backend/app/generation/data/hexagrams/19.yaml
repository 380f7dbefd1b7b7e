number: 19
name: Approach
stance: advance
picture: A bank of earth leans out over a lake, giving the water its shore while the water greens it from below.
gentle_theme: drawing near to someone, and letting someone draw near to you
situation:
  - It describes a distance that is closing, as something you had regarded from afar starts to ask for your presence.
  - This is the early part of a cycle, when a matter is still taking shape and is sensitive to whoever comes near.
topics:
  relationship:
    - Between people, this can be a thaw, in which a small move towards someone counts for more than usual. Coming closer works best at a speed that lets them come too.
    - In a relationship, it may concern the wish to look after someone. Care offered from alongside tends to be easier to take than the same care offered from above.
  work:
    - At work, you may be growing into a larger part before anyone has made it official. Taking an interest in the whole, beyond your own piece, is often how that starts.
    - In working life, it can mark a period when people are unusually ready to listen. That is a good time to ask for what would be hard to get in a tighter season.
  decision:
    - In a decision, it asks which of the options has a season. Some keep perfectly well for a year, and knowing which do not can settle the order.
    - When you are choosing, it suggests walking right up to an option before judging it. It also helps to picture that option in its autumn, since you may be meeting it in spring.
  feeling:
    - Inwardly, this can mean sitting down beside a feeling as you would beside a child. Being kept company often changes it more than being supervised does.
    - As a state of mind, it can be hope arriving along with the knowledge that things pass. That knowledge can make you hold back, or it can make you pay closer attention.
  other:
    - In daily life, something in your charge may simply want more of your time. Plants, rooms and plans all tend to show where someone has been looking in on them.
    - With practical plans, it often favours the early enquiry. At this stage arrangements are still soft, and a word can shape what would later take a negotiation.
counsel:
  - The hexagram encourages you to come forward, and warns of a turn by the eighth month so that the opening is not wasted.
  - The book’s model here is a teacher who is willing to explain once more, and who leaves room for people to arrive slowly.
unchanging: You may have been on the point of coming closer for some time, and the remaining distance could be quite short.
relating:
  - Underneath, this may be about how closely you want to be involved with something that would need your continuing care.
  - In the background there may be an awareness of seasons, and a sense that this one has its own length.
reflection:
  - What would you see from one step closer?
  - What belongs to this season of your life and no other?
followups:
  insight: What is asking for more of my presence?
  action: How can I use this opening while it is here?
lines:
  - stance: hold
    image: people first drawing near to each other with fellow feeling
    theme: keeping your purpose through a warm welcome
    meaning:
      - Early rapport shows that you can get along, and leaves open whether you want the same thing.
      - Being liked is a good beginning, and it is sturdy enough to survive a difference of opinion.
    advice: Mention one real preference of yours while things are still new and friendly.
    followup: What do I want to stay true to as I get more involved?
  - stance: advance
    image: one person drawing near to another with fellow feeling
    theme: approaching as someone with something to bring
    meaning:
      - You may be preparing to plead for something that could simply be proposed.
      - When the same thing moves two people, persuasion is mostly a matter of pointing at it.
    advice: Make the suggestion in its shortest form, and then leave space for a reply.
    followup: What would I propose if I expected to be welcome?
  - stance: caution
    image: someone drawing near with sweet talk
    theme: trading sweetness for something more nourishing
    meaning:
      - Pleasant words can give the feeling of closeness while everything that matters stays where it was.
      - Each easy reassurance borrows from a later conversation, which gets harder as the debt grows.
    advice: Take one agreeable thing that was said, by you or to you, and check what followed it.
    followup: Where am I being nice at the expense of being honest?
  - stance: advance
    image: someone drawing all the way near
    theme: closing the last of the distance
    meaning:
      - Being almost involved can take as much energy as being involved, with few of the rewards.
      - Up close you lose the safety of an overview, and gain the details that it left out.
    advice: Give this one undivided hour, with your phone in another room.
    followup: What would it mean for me to be fully present in this?
  - stance: seek_help
    image: a great ruler drawing near with understanding
    theme: relying on people who know their part
    meaning:
      - Caring a great deal can disguise itself as a need to do everything personally.
      - Knowing where your own knowledge ends lets you make use of everybody else’s.
    advice: Hand over one piece, describing the result you need and leaving the method open.
    followup: Which part of this could I entrust to someone better placed?
  - stance: advance
    image: someone drawing near with a generous heart
    theme: giving freely of what you have learned
    meaning:
      - What has become obvious to you may be exactly what somebody else is lying awake over.
      - Coming back to something when you no longer need anything from it can make you unusually good company.
    advice: Offer someone the kind of help that you once wished for, starting by listening.
    followup: Who could benefit from what I have already been through?
