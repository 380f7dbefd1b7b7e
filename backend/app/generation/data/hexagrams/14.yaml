number: 14
name: Great Possession
stance: advance
picture: The sun stands like a fire at the top of the sky, and every field and barn lies in plain view beneath it.
gentle_theme: all that you have around you, including what is easy to forget
situation:
  - It describes a time when the pressing question is what your resources are for, whatever form those resources take.
  - The theme is having, with all that comes attached to it, including choice, visibility and a share of responsibility.
topics:
  relationship:
    - Between people, this can mean that you bring more than you give yourself credit for. Someone who knows that can be generous without bargaining, and can ask without pleading.
    - In a relationship, it draws attention to riches that have become too familiar to see. Affection is an odd possession, since it can be enjoyed and cannot be owned.
  work:
    - At work, your experience and contacts may have grown faster than your picture of yourself. It is possible to go on asking for a beginner’s portion long after you need to.
    - In working life, it can mean that your attention has become worth something to others. What you praise, fund or turn up for tends to multiply, whether or not you intend it.
  decision:
    - In a decision, the difficulty may be that several options are good. Some regret for the ones left over is then a cost of plenty, and no proof of a mistake.
    - When you are choosing, it suggests taking stock first. You may be reasoning from an old scarcity, and guarding against a loss that you could now absorb.
  feeling:
    - Inwardly, this can mean having room for more than one feeling at a time. Gratitude and dissatisfaction can both be true, and neither has to be argued away.
    - Having a lot can bring its own unease, as if you were about to be asked for the receipt. Putting a gift to use often settles that better than proving you deserve it.
  other:
    - In daily life, what you are looking for may be among the things you already have. Unread books, unused skills and standing invitations all count as wealth.
    - With practical plans, it suggests that there may be scope to do the thing properly. Choosing one place to be lavish usually gives more pleasure than a little extra everywhere.
counsel:
  - The hexagram gives its encouragement without a single condition, which leaves the choice of a worthy use entirely with you.
  - The old advice is to weed as well as water, since strong sun brings on everything in the field alike.
unchanging: Nothing may need adding just now, and an honest inventory could tell you more than another acquisition.
relating:
  - Underneath, this may be about what you count as wealth, and whether you feel entitled to enjoy it.
  - In the background there may be an ability or an advantage that you have never quite acknowledged as yours.
reflection:
  - What do you have now that you once only hoped for?
  - What would you like your good fortune to be good for?
followups:
  insight: In what ways am I richer than I tend to feel?
  action: How can I put what I have to its best use?
lines:
  - stance: hold
    image: someone newly well supplied, who keeps clear of harm and remembers hardship
    theme: remembering what things cost
    meaning:
      - Having done no damage so far may only mean that the temptations have not yet arrived.
      - When you can suddenly say yes to anything, the limits have to come from you.
    advice: Note one thing that a leaner time taught you, and keep the note in sight.
    followup: Which lessons from harder times do I want to keep?
  - stance: advance
    image: a great cart taking its load
    theme: putting your full capacity on the road
    meaning:
      - A load that would crush your shoulders can be ordinary once it is on wheels.
      - Restlessness can come from being built for long hauls and used only for errands.
    advice: Sketch the larger version of your plan, with what or who would carry each part.
    followup: What am I now equipped to take on?
  - stance: advance
    image: a duke making an offering to the Son of Heaven
    theme: offering your best to something larger
    meaning:
      - Some things reach their full value only after they have left your private keeping.
      - The pang of parting with something good is what distinguishes an offering from a clear-out.
    advice: Contribute one thing that you have been saving, such as an idea or an afternoon.
    followup: What do I care about enough to give it my best?
  - stance: withdraw
    image: someone who has plenty and makes no parade of it
    theme: leaving the contest of appearances
    meaning:
      - Keeping up with a grander neighbour lets their taste decide how your life gets spent.
      - The urge to show something is often strongest where you are least sure of it yourself.
    advice: Enjoy the next good thing for a whole day before anyone hears of it.
    followup: What would I still want if no one could see that I had it?
  - stance: hold
    image: one person’s trust meeting another’s, with dignity kept
    theme: being open-handed without being taken for granted
    meaning:
      - People can relax around your generosity when they know that you are able to refuse.
      - Little needs enforcing when your word has proved good in both its promises and its limits.
    advice: When you next offer something, say in the same breath how far the offer goes.
    followup: How can I be both warm and taken seriously?
  - stance: advance
    image: help being given from heaven
    gentle_image: a helping hand being offered
    theme: accepting a following wind
    meaning:
      - Something can come easily and still be yours, even if you were taught to trust only struggle.
      - Luck often travels along paths worn by old kindnesses that you have long forgotten.
    advice: Trace one lucky break back to the people involved, and let them know.
    followup: How can I make the most of help I did not have to earn?
